import { t } from 'i18next';
import uuid from 'react-native-uuid';
import { createDocument } from '../artwork/layerFactory';
import type { DesignDocument } from '../artwork/types';
import { designApi } from '../services/api/designApi';
import type { DesignDetail, Template } from '../services/api/generatedApi';
import type { FilePath } from '../services/device/deviceServices';
import { cacheFile, getCachePath } from '../services/fileCache';
import { getImageDirectory, listOwnImages, mapImageLayers } from '../services/layerImages';
import { selectCatalogueIndex } from './catalogueIndex';
import { addDrafts, selectPersistentDrafts, type DesignDetails, type Draft } from './draftsSlice';
import { openDocument } from './editorSlice';
import { selectOpenAccountId } from './sessionSlice';
import type { AppThunk, RootState } from './store';
import { showToast } from './toastSlice';

const DEFAULT_DETAILS: DesignDetails = { title: '', visibility: 'private', allowRemix: false };

export function selectImageDirectory(state: RootState): FilePath {
  const accountId = selectOpenAccountId(state);
  if (!accountId) {
    throw new Error('selectImageDirectory requires an open account');
  }
  return getImageDirectory(accountId);
}

export function getDocument({
  styleId,
  colorId,
  front,
  back,
}: DesignDetail | Template): DesignDocument {
  if (!front || !back) {
    throw new Error('front and back are null, because the design belongs to another user');
  }
  return { styleId, colorId, front, back };
}

export function openDraft({ id, document }: Draft): AppThunk<void> {
  return dispatch => void dispatch(openDocument({ draftId: id, document }));
}

function openNewDraft(fields: Pick<Draft, 'document'> & Partial<Draft>): AppThunk<void> {
  return dispatch => {
    const draft: Draft = {
      id: uuid.v4(),
      designId: null,
      details: DEFAULT_DETAILS,
      uploadIds: {},
      updatedAt: null,
      ...fields,
    };
    dispatch(addDrafts([draft]));
    dispatch(openDraft(draft));
  };
}

/** The shirt is the catalogue's first active style in its first colour. */
export function openBlankDraft(): AppThunk<void> {
  return (dispatch, getState) => {
    const { styles, styleColors } = selectCatalogueIndex(getState());
    const color = styleColors.find(({ styleId }) => styleId === styles[0]?.id);
    if (!color) {
      throw new Error('The catalogue has no active style with a colour');
    }
    dispatch(openNewDraft({ document: createDocument(color.styleId, color.id) }));
  };
}

export function openTemplateDraft(template: Template): AppThunk<void> {
  return openNewDraft({ document: getDocument(template) });
}

/** Opens the unsaved changes to `design`, or else a new draft with its own copy of each upload. */
export function openDesignDraft(design: DesignDetail): AppThunk {
  return async (dispatch, getState, { services }) => {
    const existingDraft = selectPersistentDrafts(getState()).find(
      ({ designId }) => designId === design.id,
    );
    if (existingDraft) {
      dispatch(openDraft(existingDraft));
      dispatch(showToast(t('create.drafts.resumed'), 'information'));
      return;
    }
    // The signed URLs in `design` may have expired while it was on screen.
    const source = listOwnImages(getDocument(design)).length
      ? await dispatch(fetchDesign(design.id))
      : design;
    const uploads = listOwnImages(getDocument(source));
    const directory = selectImageDirectory(getState());
    await Promise.all(uploads.map(({ imageUrl }) => cacheFile(services, imageUrl, directory)));

    const { title, visibility, allowRemix } = source;
    dispatch(
      openNewDraft({
        designId: design.id,
        document: mapImageLayers(getDocument(source), layer =>
          uploads.includes(layer)
            ? { ...layer, imageUrl: getCachePath(layer.imageUrl, directory) }
            : layer,
        ),
        details: { title, visibility, allowRemix },
        uploadIds: Object.fromEntries(uploads.map(({ imageId }) => [imageId, imageId])),
      }),
    );
  };
}

function fetchDesign(designId: string): AppThunk<Promise<DesignDetail>> {
  const options = { forceRefetch: true, subscribe: false };
  return dispatch =>
    dispatch(designApi.endpoints.getDesign.initiate({ designId }, options)).unwrap();
}
