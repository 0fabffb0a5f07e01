import { designApi } from '../../services/api/designApi';
import { readFontFile } from '../../services/fontFiles';
import { createCatalogue, createFont, mockCatalogueServer } from '../../testing/catalogueFixtures';
import { createFakeServices } from '../../testing/fakeServices';
import { IDLE_DELAY_MS } from '../catalogueListeners';
import { refreshCatalogue } from '../catalogueThunks';
import { setOnline } from '../networkSlice';
import { createStore } from '../store';

const CHINESE_FONT = createFont('noto-sans-sc', { scripts: ['Han'] });
const CATALOGUE = createCatalogue({
  styles: [{ id: 'tee', active: true }],
  styleColors: [
    {
      id: 'white',
      styleId: 'tee',
      active: true,
      frontMockupUrl: '/front.webp',
      backMockupUrl: '/back.webp',
      frontThumbUrl: '/front-thumb.webp',
      backThumbUrl: '/back-thumb.webp',
    },
  ],
  fonts: [createFont('anton'), createFont('rye', { active: false })],
  fallbackFonts: [CHINESE_FONT, createFont('twemoji', { scripts: ['Emoji'] })],
});
const OFFLINE_FILE_NAMES = [
  'front.webp',
  'back.webp',
  'front-thumb.webp',
  'back-thumb.webp',
  'anton.ttf',
  'twemoji.ttf',
];

async function launchApp() {
  const services = createFakeServices();
  const store = createStore(services);
  const adapter = mockCatalogueServer(store, CATALOGUE);
  await store.dispatch(refreshCatalogue());
  const listDownloads = () =>
    services.files.downloadFile.mock.calls.map(([url]) => url.split('/').at(-1));
  return { services, store, adapter, listDownloads };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an idle app downloads the default mock-ups, the active fonts and the small fallbacks', async () => {
  const { listDownloads } = await launchApp();

  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

  expect(listDownloads()).toEqual(OFFLINE_FILE_NAMES);
});

test('downloads wait until the pending query has its data', async () => {
  const { store, adapter, listDownloads } = await launchApp();
  let respond;
  adapter.mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
  store.dispatch(designApi.endpoints.getDesign.initiate({ designId: 'slow' }));

  await jest.advanceTimersByTimeAsync(10 * IDLE_DELAY_MS);
  expect(listDownloads()).toEqual([]);

  respond({ status: 200, data: { id: 'slow' } });
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);
  expect(listDownloads()).toEqual(OFFLINE_FILE_NAMES);
});

test('files are downloaded one at a time', async () => {
  const { services, listDownloads } = await launchApp();
  services.files.downloadFile.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 1)),
  );

  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);
  expect(listDownloads()).toEqual(['front.webp']);

  await jest.advanceTimersByTimeAsync(1);
  expect(listDownloads()).toEqual(OFFLINE_FILE_NAMES);
});

test('the next refresh downloads only the file that failed', async () => {
  const { services, store, listDownloads } = await launchApp();
  services.files.downloadFile.mockRejectedValueOnce(new Error('Network Error'));
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

  await store.dispatch(refreshCatalogue());
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

  expect(listDownloads()).toEqual([...OFFLINE_FILE_NAMES, 'front.webp']);
});

test('nothing is downloaded offline', async () => {
  const { store, listDownloads } = await launchApp();

  store.dispatch(setOnline(false));
  await jest.advanceTimersByTimeAsync(IDLE_DELAY_MS);

  expect(listDownloads()).toEqual([]);
});

test('a large fallback font is downloaded once, on first use', async () => {
  const { services, listDownloads } = await launchApp();

  await readFontFile(services, CHINESE_FONT);
  await readFontFile(services, CHINESE_FONT);

  expect(listDownloads()).toEqual(['noto-sans-sc.ttf']);
});
