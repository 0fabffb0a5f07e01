import '../../translations/i18n';
import { baseApi } from '../../services/api/baseApi';
import { deleteStoredValues, DEVICE_SCOPE } from '../../services/storedValues';
import { createCatalogue, createFont, mockCatalogueServer } from '../../testing/catalogueFixtures';
import { createFakeServices } from '../../testing/fakeServices';
import { selectCatalogueIndex } from '../catalogueIndex';
import { refreshCatalogue, restoreCatalogue } from '../catalogueThunks';
import { createStore } from '../store';

const CATALOGUE = createCatalogue({
  fonts: [createFont('anton'), createFont('rye', { active: false })],
});

async function createLoadedStore() {
  const store = createStore(createFakeServices());
  const adapter = mockCatalogueServer(store, CATALOGUE);
  await store.dispatch(refreshCatalogue());
  adapter.mockClear();
  return { store, adapter };
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  jest.clearAllTimers();
  await deleteStoredValues(DEVICE_SCOPE, '');
});

test('the next launch has the catalogue without a request', async () => {
  await createLoadedStore();
  const nextStore = createStore(createFakeServices());

  await nextStore.dispatch(restoreCatalogue());

  expect(nextStore.getState().catalogue.content).toEqual(CATALOGUE);
});

test('a refresh sends the ETag of the current copy', async () => {
  const { store, adapter } = await createLoadedStore();

  await store.dispatch(refreshCatalogue());

  expect(adapter.mock.calls[0][0].headers['If-None-Match']).toBe('"1"');
});

test.each([
  ['a 304 response', async () => ({ status: 304, data: '' })],
  ['the page of a captive portal', async () => ({ status: 200, data: '<html>Sign in</html>' })],
  ['a network error', () => Promise.reject(new Error('Network Error'))],
])('%s keeps the current copy', async (_name, respond) => {
  const { store, adapter } = await createLoadedStore();
  const expectedIndex = selectCatalogueIndex(store.getState());
  adapter.mockImplementation(respond);

  await store.dispatch(refreshCatalogue());

  expect(selectCatalogueIndex(store.getState())).toBe(expectedIndex);
});

test.each(['onFocus', 'onOnline'])('%s refreshes the catalogue', async actionName => {
  const { store } = await createLoadedStore();
  const newCatalogue = createCatalogue();
  mockCatalogueServer(store, newCatalogue);

  store.dispatch(baseApi.internalActions[actionName]());
  await jest.advanceTimersByTimeAsync(0);

  expect(store.getState().catalogue.content).toEqual(newCatalogue);
});

test('concurrent refreshes send one request', async () => {
  const { store, adapter } = await createLoadedStore();

  await Promise.all([store.dispatch(refreshCatalogue()), store.dispatch(refreshCatalogue())]);

  expect(adapter).toHaveBeenCalledTimes(1);
});

test('a deactivated entry is not listed but still resolves by id', async () => {
  const { store } = await createLoadedStore();

  const { fonts, fontsById } = selectCatalogueIndex(store.getState());

  expect(fonts.map(font => font.id)).toEqual(['anton']);
  expect(fontsById.has('rye')).toBe(true);
});
