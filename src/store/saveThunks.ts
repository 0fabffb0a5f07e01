import { t } from 'i18next';
import type { DesignDocument } from '../artwork/types';
import { createOfflineError, toApiError, type ApiError } from '../services/api/apiError';
import { designApi } from '../services/api/designApi';
import type { DesignDetail, DesignInput, ImageLayer } from '../services/api/generatedApi';
import type { FileService } from '../services/device/deviceServices';
import {
  getEditorCopyPath,
  getOriginalPath,
  listOwnImages,
  mapImageLayers,
} from '../services/layerImages';
import { deleteDraft, updateDraft, type Draft } from './draftsSlice';
import { getDocument } from './draftThunks';
import { closeDocument, selectDraftId } from './editorSlice';
import { uploadImage } from './imageThunks';
import { selectIsOnline } from './networkSlice';
import type { AppThunk } from './store';

export type SaveProgress =
  /** `fraction` covers all the images. */
  | { phase: 'uploading'; imageIndex: number; imageCount: number; fraction: number }
  | { phase: 'submitting' };

export interface SaveResult {
  design: DesignDetail;
  /** True if an editor-size copy was uploaded in place of an original that no longer exists. */
  hasReducedImage: boolean;
}

interface SaveOptions {
  onProgress: (progress: SaveProgress) => void;
  /** Stops the save while it is uploading. */
  signal: AbortSignal;
}

/** Saves `draft` as a design and deletes it. After a failure it keeps its finished uploads. */
export function saveDraft(draft: Draft, options: SaveOptions): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState) => {
    // This also stores an untouched template, which the user has now asked to keep.
    dispatch(updateDraft(draft.id, { details: draft.details }));
    if (!selectIsOnline(getState())) {
      throw createOfflineError();
    }
    const uploadedDraft = await dispatch(uploadPendingImages(draft, options));
    const design = await dispatch(submitDesign(uploadedDraft, options)).catch(async error => {
      const { code, fieldErrors } = toApiError(error);
      if (code !== 'unknown_image') {
        throw error;
      }
      const expiredDraft = removeUploadIds(uploadedDraft, Object.keys(fieldErrors ?? {}));
      const reuploadedDraft = await dispatch(uploadPendingImages(expiredDraft, options));
      return dispatch(submitDesign(reuploadedDraft, options));
    });
    dispatch(
      designApi.util.upsertQueryEntries([
        { endpointName: 'getDesign', arg: { designId: design.id }, value: design },
      ]),
    );
    dispatch(deleteDraft(draft.id));
    if (selectDraftId(getState()) === draft.id) {
      dispatch(closeDocument());
    }
    return {
      design,
      hasReducedImage: sumImageWidths(getDocument(design)) < sumImageWidths(draft.document),
    };
  };
}

function sumImageWidths(document: DesignDocument): number {
  return listOwnImages(document).reduce((total, { imageWidth }) => total + imageWidth, 0);
}

function removeUploadIds(draft: Draft, expiredIds: string[]): Draft {
  const entries = Object.entries(draft.uploadIds).filter(([, id]) => !expiredIds.includes(id));
  return { ...draft, uploadIds: Object.fromEntries(entries) };
}

function uploadPendingImages(
  draft: Draft,
  { onProgress, signal }: SaveOptions,
): AppThunk<Promise<Draft>> {
  return async (dispatch, _getState, { services }) => {
    let { uploadIds } = draft;
    const imagesById = new Map(listOwnImages(draft.document).map(image => [image.imageId, image]));
    const images = [...imagesById.values()].filter(({ imageId }) => !uploadIds[imageId]);
    const imageCount = images.length;
    for (const [imageIndex, image] of images.entries()) {
      const reportProgress = (imageFraction: number): void => {
        const fraction = (imageIndex + imageFraction) / imageCount;
        onProgress({ phase: 'uploading', imageIndex, imageCount, fraction });
      };
      reportProgress(0);
      const uri = await getUploadUri(services.files, image);
      const media = await dispatch(uploadImage(uri, { onProgress: reportProgress, signal }));
      uploadIds = { ...uploadIds, [image.imageId]: media.id };
      dispatch(updateDraft(draft.id, { uploadIds }));
    }
    return { ...draft, uploadIds };
  };
}

/** An image of a design that was deleted during its edit survives only as the editor-size copy. */
async function getUploadUri(files: FileService, image: ImageLayer): Promise<string> {
  const uri =
    (await files.getFileUri(getOriginalPath(image))) ??
    (await files.getFileUri(getEditorCopyPath(image)));
  if (!uri) {
    throw {
      status: null,
      code: 'image_missing',
      message: t('save.imageMissing'),
    } satisfies ApiError;
  }
  return uri;
}

function createDesignInput({ document, details, uploadIds }: Draft): DesignInput {
  return {
    ...mapImageLayers(document, layer => ({
      ...layer,
      imageId: uploadIds[layer.imageId] ?? layer.imageId,
    })),
    ...details,
    allowRemix: details.allowRemix && details.visibility === 'public',
  };
}

/** Updates the design that `draft` edits, or creates one if there is none or it was deleted. */
function submitDesign(
  draft: Draft,
  { onProgress, signal }: SaveOptions,
): AppThunk<Promise<DesignDetail>> {
  return async dispatch => {
    if (signal.aborted) {
      throw new Error('saveDraft was aborted by its signal');
    }
    onProgress({ phase: 'submitting' });
    const { createDesign, updateDesign } = designApi.endpoints;
    const { id, designId } = draft;
    const designInput = createDesignInput(draft);
    if (designId) {
      try {
        return await dispatch(updateDesign.initiate({ designId, designInput })).unwrap();
      } catch (error) {
        if (toApiError(error).code !== 'design_not_found') {
          throw error;
        }
      }
    }
    return dispatch(createDesign.initiate({ 'Idempotency-Key': id, designInput })).unwrap();
  };
}
