import AsyncStorage from '@react-native-async-storage/async-storage';
import { designApi } from '../../services/api/designApi';
import { listStoredNames } from '../../services/storedValues';
import {
  addPhoto,
  createSavedDesign,
  flushPromises,
  launchStore,
  mockDesignServer,
  signIn,
  TEMPLATE,
} from '../../testing/draftFixtures';
import { createFakeImageServices } from '../../testing/fakeImages';
import {
  deleteDraft,
  selectHasWriteFailed,
  selectOpenDraft,
  selectPersistentDrafts,
} from '../draftsSlice';
import { openBlankDraft, openDesignDraft, openTemplateDraft } from '../draftThunks';
import { changeLayer, deleteLayer } from '../editorLayerThunks';
import { closeDocument, selectDocument, undo } from '../editorSlice';
import { expireSession } from '../sessionSlice';
import { endSession } from '../sessionThunks';
import { selectToast } from '../toastSlice';

jest.useFakeTimers();

let services;
let store;

beforeEach(async () => {
  await AsyncStorage.clear();
  services = createFakeImageServices();
  store = await launchStore(services);
  mockDesignServer(store);
  store.dispatch(openBlankDraft());
});

afterEach(() => jest.restoreAllMocks());

const listDrafts = () => selectPersistentDrafts(store.getState());

async function listDraftsAfterRestart() {
  return selectPersistentDrafts((await launchStore(services)).getState());
}

function flipFirstLayer() {
  const [layer] = selectDocument(store.getState()).front.layers;
  store.dispatch(changeLayer(layer.id, { flipX: !layer.flipX }));
}

test('the last edit survives a restart', async () => {
  await addPhoto(store, services);
  flipFirstLayer();

  const [draft] = await listDraftsAfterRestart();

  expect(draft.document).toEqual(selectDocument(store.getState()));
});

test('an undo is stored like any other edit', async () => {
  await addPhoto(store, services);
  flipFirstLayer();
  store.dispatch(undo());

  const [draft] = await listDraftsAfterRestart();

  expect(draft.document.front.layers[0].flipX).toBe(false);
});

test('a burst of edits causes one write', async () => {
  await addPhoto(store, services);
  const setItem = jest.spyOn(AsyncStorage, 'setItem');

  Array.from({ length: 50 }).forEach(flipFirstLayer);
  await flushPromises();

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('starting another design keeps the previous draft in its own stored value', async () => {
  await addPhoto(store, services);

  store.dispatch(openBlankDraft());
  await addPhoto(store, services);

  expect(await listStoredNames('ana', 'drafts/')).toHaveLength(2);
});

test('an untouched template is neither listed nor stored', async () => {
  store.dispatch(openTemplateDraft(TEMPLATE));

  expect(listDrafts()).toEqual([]);
  expect(await listDraftsAfterRestart()).toEqual([]);
});

test('an edited template is a draft after the editor closes', () => {
  store.dispatch(openTemplateDraft(TEMPLATE));
  flipFirstLayer();

  store.dispatch(closeDocument());

  expect(listDrafts()).toHaveLength(1);
});

test('deleting the last layer deletes the stored draft', async () => {
  const layer = await addPhoto(store, services);

  store.dispatch(deleteLayer(layer.id));
  await flushPromises();

  expect(await listStoredNames('ana', 'drafts/')).toEqual([]);
});

test('a discarded draft does not return after a restart', async () => {
  await addPhoto(store, services);

  store.dispatch(deleteDraft(listDrafts()[0].id));

  expect(await listDraftsAfterRestart()).toEqual([]);
});

test('edits are stored after the session has expired', async () => {
  store.dispatch(expireSession('token'));

  await addPhoto(store, services);

  expect(await listDraftsAfterRestart()).toHaveLength(1);
});

test("another account does not see the first account's drafts", async () => {
  await addPhoto(store, services);

  await store.dispatch(endSession());
  await signIn(store, 'ben');

  expect(listDrafts()).toEqual([]);
});

test('drafts return when their account signs in again', async () => {
  await addPhoto(store, services);

  await store.dispatch(endSession());
  await signIn(store, 'ana');

  expect(listDrafts()).toHaveLength(1);
});

test('an unreadable stored draft does not hide the others', async () => {
  await addPhoto(store, services);
  await AsyncStorage.setItem('inkloom/v1/ana/drafts/damaged', '{"id":');

  expect(await listDraftsAfterRestart()).toHaveLength(1);
});

test('a failed write is shown to the user', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await addPhoto(store, services);

  expect(selectToast(store.getState()).message).toContain("couldn't be kept on this phone");
});

test('a failed write is repeated with the next write of any draft', async () => {
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await addPhoto(store, services);

  store.dispatch(openBlankDraft());
  await addPhoto(store, services);

  expect(selectHasWriteFailed(store.getState())).toBe(false);
  expect(await listDraftsAfterRestart()).toHaveLength(2);
});

test('editing a design again continues its unsaved changes', async () => {
  await store.dispatch(openDesignDraft(createSavedDesign()));
  flipFirstLayer();
  store.dispatch(closeDocument());

  await store.dispatch(openDesignDraft(createSavedDesign()));

  expect(selectDocument(store.getState()).front.layers[0].flipX).toBe(true);
});

test('making a design private also makes its draft private', async () => {
  await store.dispatch(openDesignDraft(createSavedDesign()));
  flipFirstLayer();

  const request = { designId: 'saved-design', visibilityInput: { visibility: 'private' } };
  await store.dispatch(designApi.endpoints.updateDesignVisibility.initiate(request));

  expect(selectOpenDraft(store.getState()).details.visibility).toBe('private');
});
