import AsyncStorage from '@react-native-async-storage/async-storage';
import { readStoredValue, writeStoredValue } from '../../services/storedValues';
import { flushPromises } from '../../testing/draftFixtures';
import { createFakeServices } from '../../testing/fakeServices';
import { expireSession, selectOpenAccountId, selectToken } from '../sessionSlice';
import { endSession, restoreSession, startSession } from '../sessionThunks';
import { createStore } from '../store';

let services;
let store;

async function signInAs(id) {
  await store.dispatch(startSession({ token: `${id}-token`, user: { id } }));
  await flushPromises();
}

async function restartApp() {
  store = createStore(services);
  await store.dispatch(restoreSession());
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  services = createFakeServices();
  store = createStore(services);
  await signInAs('ana');
});

test('the session is restored after a restart', async () => {
  await restartApp();

  expect(selectToken(store.getState())).toBe('ana-token');
});

test('the token is not written to AsyncStorage', async () => {
  const storedValues = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(storedValues)).not.toContain('ana-token');
});

test('a token that the keychain kept through a reinstall is ignored', async () => {
  await AsyncStorage.clear();

  await restartApp();

  expect(selectToken(store.getState())).toBeNull();
});

test('an expired session keeps its account open', () => {
  store.dispatch(expireSession('ana-token'));

  expect([selectToken(store.getState()), selectOpenAccountId(store.getState())]).toEqual([
    null,
    'ana',
  ]);
});

test('a refusal of an earlier token does not end the session', () => {
  store.dispatch(expireSession('earlier-token'));

  expect(selectToken(store.getState())).toBe('ana-token');
});

test("signing in as another user erases the first account's cache", async () => {
  await writeStoredValue('ana', 'cache/example', 'private');

  await signInAs('ben');

  expect(await readStoredValue('ana', 'cache/example')).toBeNull();
});

test("ending a session erases users' images and keeps the catalogue's", async () => {
  await services.files.downloadFile('', 'cache/images/media_private.webp');
  await services.files.downloadFile('', 'cache/images/catalogue_tee.webp');

  await store.dispatch(endSession());

  expect(await services.files.listFiles('cache/images')).toMatchObject([
    { path: 'cache/images/catalogue_tee.webp' },
  ]);
});

test("deleting the drafts erases the account's files", async () => {
  await services.files.downloadFile('', 'documents/accounts/ana/photo');

  await store.dispatch(endSession({ deleteDrafts: true }));

  expect(await services.files.getFileUri('documents/accounts/ana/photo')).toBeNull();
});

test.each([
  ['keychain', 'clearToken'],
  ['files', 'listFiles'],
])('a session ends although %s.%s rejects', async (serviceName, methodName) => {
  jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('EIO'));

  await store.dispatch(endSession());

  expect(selectOpenAccountId(store.getState())).toBeNull();
});
