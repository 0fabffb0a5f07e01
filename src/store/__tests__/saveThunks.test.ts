import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import { getOriginalPath } from '../../services/layerImages';
import {
  addPhoto,
  createHttpError,
  createSavedDesign,
  flushPromises,
  launchStore,
  mockDesignServer,
  TEMPLATE,
} from '../../testing/draftFixtures';
import { createFakeImageServices } from '../../testing/fakeImages';
import { selectOpenDraft, selectPersistentDrafts } from '../draftsSlice';
import { openBlankDraft, openDesignDraft, openDraft, openTemplateDraft } from '../draftThunks';
import { duplicateLayer } from '../editorLayerThunks';
import { setOnline } from '../networkSlice';
import { saveDraft } from '../saveThunks';

const NETWORK_ERROR = new AxiosError('Network Error');

jest.useFakeTimers();

let services;
let store;
let server;

beforeEach(async () => {
  await AsyncStorage.clear();
  services = createFakeImageServices();
  store = await launchStore(services);
  server = mockDesignServer(store);
  store.dispatch(openBlankDraft());
});

const listDrafts = () => selectPersistentDrafts(store.getState());
const getLastBody = handler => handler.mock.lastCall[0].body;
const listImageIds = design => design.front.layers.map(layer => layer.imageId);

function saveOpenDraft({ onProgress = () => {}, signal = new AbortController().signal } = {}) {
  return store.dispatch(saveDraft(selectOpenDraft(store.getState()), { onProgress, signal }));
}

function createUnknownImageError(uploadId) {
  return createHttpError(422, 'unknown_image', { fieldErrors: { [uploadId]: 'Not available.' } });
}

test('saving uploads the original and sends its upload id', async () => {
  const layer = await addPhoto(store, services);

  await saveOpenDraft();

  expect(getLastBody(server.uploadMedia).get('file')).toBe(`file:///${getOriginalPath(layer)}`);
  expect(listImageIds(getLastBody(server.createDesign))).toEqual(['upload-1']);
});

test('saving deletes the draft', async () => {
  await addPhoto(store, services);

  await saveOpenDraft();

  expect(listDrafts()).toEqual([]);
});

test('a stock photo is not uploaded', async () => {
  store.dispatch(openTemplateDraft(TEMPLATE));

  await saveOpenDraft();

  expect(server.uploadMedia).not.toHaveBeenCalled();
});

test('a duplicated photo is uploaded once', async () => {
  store.dispatch(duplicateLayer((await addPhoto(store, services)).id));

  const { design } = await saveOpenDraft();

  expect(listImageIds(design)).toEqual(['upload-1', 'upload-1']);
});

test('progress covers all the photos', async () => {
  await addPhoto(store, services);
  await addPhoto(store, services);
  server.uploadMedia.mockImplementation(async ({ onUploadProgress }) => {
    onUploadProgress({ progress: 0.5 });
    return { id: 'upload' };
  });
  const steps = [];

  await saveOpenDraft({ onProgress: progress => steps.push(progress.fraction ?? progress.phase) });

  expect(steps).toEqual([0, 0.25, 0.5, 0.75, 'submitting']);
});

test("an offline save says You're offline and keeps the draft", async () => {
  store.dispatch(openTemplateDraft(TEMPLATE));
  store.dispatch(setOnline(false));

  await expect(saveOpenDraft()).rejects.toMatchObject({ message: "You're offline" });

  expect(listDrafts()).toHaveLength(1);
});

test('a retry after a restart uploads only the photo that failed', async () => {
  await addPhoto(store, services);
  await addPhoto(store, services);
  server.uploadMedia.mockResolvedValueOnce({ id: 'finished' }).mockRejectedValueOnce(NETWORK_ERROR);
  await expect(saveOpenDraft()).rejects.toMatchObject({ code: 'unreachable' });
  store = await launchStore(services);
  mockDesignServer(store);
  store.dispatch(openDraft(listDrafts()[0]));

  const { design } = await saveOpenDraft();

  expect(listImageIds(design)).toEqual(['finished', 'upload-1']);
});

test('every attempt sends the draft id as its Idempotency-Key', async () => {
  await addPhoto(store, services);
  const { id } = selectOpenDraft(store.getState());
  server.createDesign.mockRejectedValueOnce(NETWORK_ERROR);
  await expect(saveOpenDraft()).rejects.toMatchObject({ code: 'unreachable' });

  await saveOpenDraft();

  const keys = server.createDesign.mock.calls.map(([{ headers }]) => headers['Idempotency-Key']);
  expect(keys).toEqual([id, id]);
});

test('only the upload that the server has removed is sent again', async () => {
  await addPhoto(store, services);
  await addPhoto(store, services);
  server.createDesign.mockRejectedValueOnce(createUnknownImageError('upload-1'));

  const { design } = await saveOpenDraft();

  expect(listImageIds(design)).toEqual(['upload-3', 'upload-2']);
});

test('a repeated unknown_image ends the save with that error', async () => {
  await addPhoto(store, services);
  server.createDesign.mockRejectedValue(createUnknownImageError('upload-1'));

  await expect(saveOpenDraft()).rejects.toMatchObject({ code: 'unknown_image' });
});

test('cancelling during an upload creates no design', async () => {
  await addPhoto(store, services);
  const controller = new AbortController();
  server.uploadMedia.mockReturnValue(new Promise(() => {}));
  const pendingSave = saveOpenDraft({ signal: controller.signal });
  await flushPromises();

  controller.abort();

  await expect(pendingSave).rejects.toMatchObject({ name: 'AbortError' });
  expect(server.createDesign).not.toHaveBeenCalled();
});

test('a photo whose files are gone is reported by cause', async () => {
  await addPhoto(store, services);
  await services.files.deletePath('documents');

  await expect(saveOpenDraft()).rejects.toMatchObject({ code: 'image_missing' });
});

test('a saved design is updated with its existing uploads', async () => {
  await store.dispatch(openDesignDraft(createSavedDesign()));

  await saveOpenDraft();

  expect(listImageIds(getLastBody(server.updateDesign))).toEqual(['saved-upload']);
});

test('an edit of a design that was deleted meanwhile becomes a new design', async () => {
  await store.dispatch(openDesignDraft(createSavedDesign()));
  server.updateDesign.mockRejectedValue(createHttpError(404, 'design_not_found'));

  expect((await saveOpenDraft()).design.id).toBe('new-design');
});

test('a failed update creates no second design', async () => {
  await store.dispatch(openDesignDraft(createSavedDesign()));
  server.updateDesign.mockRejectedValue(NETWORK_ERROR);

  await expect(saveOpenDraft()).rejects.toMatchObject({ code: 'unreachable' });

  expect(server.createDesign).not.toHaveBeenCalled();
});

test("the draft's copy replaces an upload that was deleted with its design", async () => {
  await store.dispatch(openDesignDraft(createSavedDesign()));
  server.updateDesign.mockRejectedValue(createHttpError(404, 'design_not_found'));
  server.createDesign.mockRejectedValueOnce(createUnknownImageError('saved-upload'));

  const { design } = await saveOpenDraft();

  expect(listImageIds(design)).toEqual(['upload-1']);
});

test.each([
  [1280, true],
  [3000, false],
])('a 3000 px photo saved at %i px sets hasReducedImage to %s', async (imageWidth, expected) => {
  await store.dispatch(openDesignDraft(createSavedDesign()));
  const savedDesign = createSavedDesign();
  savedDesign.front.layers[0].imageWidth = imageWidth;
  server.updateDesign.mockResolvedValue(savedDesign);

  expect((await saveOpenDraft()).hasReducedImage).toBe(expected);
});
