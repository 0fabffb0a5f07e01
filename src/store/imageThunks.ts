import uuid from 'react-native-uuid';
import type { LayerImage } from '../artwork/layerFactory';
import type { Media } from '../services/api/generatedApi';
import { mediaApi } from '../services/api/mediaApi';
import { createEditorCopy, type PreparedImage } from '../services/imagePreparation';
import { getEditorCopyPath, getOriginalPath } from '../services/layerImages';
import { selectImageDirectory } from './draftThunks';
import type { AppThunk } from './store';

interface UploadOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Moves `original` into the open account's documents, beside an editor-size copy. */
export function importImage(
  original: PreparedImage,
  sourceKind: 'camera' | 'album',
): AppThunk<Promise<LayerImage>> {
  return async (_dispatch, getState, { services }) => {
    const imageId = uuid.v4();
    const image: LayerImage = {
      imageId,
      imageUrl: `${selectImageDirectory(getState())}/${imageId}`,
      imageWidth: original.width,
      imageHeight: original.height,
      sourceKind,
    };
    const editorCopy = await createEditorCopy(services, original);
    await services.files.copyFile(original.uri, getOriginalPath(image));
    await services.files.copyFile(editorCopy.uri, getEditorCopyPath(image));
    await services.files.deleteTemporaryFile(original.uri);
    await services.files.deleteTemporaryFile(editorCopy.uri);
    return image;
  };
}

/** Rejects with an `ApiError`, unless `signal` aborted the request. */
export function uploadImage(
  uri: string,
  { onProgress, signal }: UploadOptions = {},
): AppThunk<Promise<Media>> {
  return async (dispatch, _getState, { services }) => {
    const formData = new FormData();
    formData.append('file', (await services.files.createFormPart(uri)) as Blob);
    if (signal?.aborted) {
      throw new Error('uploadImage was aborted by its signal');
    }
    const request = dispatch(
      mediaApi.endpoints.uploadMediaForm.initiate({ formData, onProgress }, { track: false }),
    );
    signal?.addEventListener('abort', () => request.abort());
    return request.unwrap();
  };
}
