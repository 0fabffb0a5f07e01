import AsyncStorage from '@react-native-async-storage/async-storage';
import { getImageDirectory, readLayerImage } from '../../services/layerImages';
import {
  addPhoto,
  createSavedDesign,
  flushPromises,
  launchStore,
  mockDesignServer,
} from '../../testing/draftFixtures';
import { createFakeImageServices, decodeImage } from '../../testing/fakeImages';
import { deleteDraft, selectOpenDraft, selectPersistentDrafts } from '../draftsSlice';
import { openBlankDraft, openDesignDraft } from '../draftThunks';
import { deleteLayer } from '../editorLayerThunks';
import { closeDocument, selectDocument } from '../editorSlice';
import { endSession } from '../sessionThunks';

/** The original and the editor-size copy. */
const FILES_PER_PHOTO = 2;

jest.useFakeTimers();

let services;
let store;

beforeEach(async () => {
  await AsyncStorage.clear();
  services = createFakeImageServices();
  store = await launchStore(services);
  store.dispatch(openBlankDraft());
});

afterEach(() => jest.restoreAllMocks());

async function countPhotos() {
  await flushPromises();
  return (await services.files.listFiles(getImageDirectory('ana'))).length / FILES_PER_PHOTO;
}

async function addAndDeletePhoto() {
  store.dispatch(deleteLayer((await addPhoto(store, services)).id));
}

test('a draft opens with its photo after a restart with an emptied cache', async () => {
  await addPhoto(store, services, { width: 60, height: 40 });
  await services.files.deletePath('cache');
  await services.files.deletePath('temporary');

  const [draft] = selectPersistentDrafts((await launchStore(services)).getState());

  const bytes = await readLayerImage(services, draft.document.front.layers[0]);
  expect(decodeImage(bytes).width()).toBe(60);
});

test('a layer has the dimensions of the downscaled original, not of its editor copy', async () => {
  const layer = await addPhoto(store, services, { width: 4100, height: 100 });

  expect(layer.imageWidth).toBe(4000);
  expect(decodeImage(await readLayerImage(services, layer)).width()).toBe(1280);
});

test('editing a saved design copies its upload from a fresh URL, outside the cache', async () => {
  mockDesignServer(store);

  await store.dispatch(openDesignDraft(createSavedDesign('expired')));
  await services.files.deletePath('cache');
  services.files.downloadFile.mockRejectedValue(new Error('Status 404'));

  const bytes = await readLayerImage(services, selectDocument(store.getState()).front.layers[0]);
  expect(String(bytes)).toBe('test://api/media/saved-upload.webp?signature=valid');
});

test('discarding a draft deletes its photos', async () => {
  await addPhoto(store, services);

  store.dispatch(deleteDraft(selectOpenDraft(store.getState()).id));

  expect(await countPhotos()).toBe(0);
});

test('a photo that undo can restore is kept when another draft is discarded', async () => {
  await addPhoto(store, services);
  const otherDraft = selectOpenDraft(store.getState());
  store.dispatch(openBlankDraft());
  await addAndDeletePhoto();

  store.dispatch(deleteDraft(otherDraft.id));

  expect(await countPhotos()).toBe(1);
});

test('closing the editor deletes a photo that only the undo history needed', async () => {
  await addPhoto(store, services);
  await addAndDeletePhoto();

  store.dispatch(closeDocument());

  expect(await countPhotos()).toBe(1);
});

test('a restart deletes a photo that only the undo history needed', async () => {
  await addPhoto(store, services);
  await addAndDeletePhoto();

  await launchStore(services);

  expect(await countPhotos()).toBe(1);
});

test('a photo is kept while the stored draft still refers to it after a failed write', async () => {
  await addPhoto(store, services);
  const layer = await addPhoto(store, services);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  store.dispatch(deleteLayer(layer.id));
  store.dispatch(closeDocument());

  expect(await countPhotos()).toBe(2);
});

test('signing out with the editor open keeps the photos', async () => {
  await addPhoto(store, services);

  await store.dispatch(endSession());

  expect(await countPhotos()).toBe(1);
});
