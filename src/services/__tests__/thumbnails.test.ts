import { Skia } from '@shopify/react-native-skia';
import { getPixel, readBitmap, runWithoutAct } from '../../testing/pixels';
import {
  createQuadrantLayer,
  createSceneContext,
  createSide,
  SQUARE_AREA,
} from '../../testing/sceneFixtures';
import {
  getCachedThumbnail,
  getThumbnailKey,
  MAX_CACHE_LENGTH,
  renderThumbnail,
} from '../thumbnails';

const layer = createQuadrantLayer();
let context;

beforeEach(() => {
  context = createSceneContext();
});
afterEach(() => jest.restoreAllMocks());

function createView(overrides = {}) {
  const side = createSide({ ...layer, ...overrides });
  return { side, viewBox: SQUARE_AREA, width: 40, height: 40 };
}

const renderView = (view, signal = new AbortController().signal) =>
  renderThumbnail(context.services, context.catalogue, view, signal);
const renderViews = (...views) =>
  runWithoutAct(() => Promise.all(views.map(view => renderView(view))));
const isCached = view => !!getCachedThumbnail(getThumbnailKey(view, context.catalogue));

function readTopLeft(uri) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(uri.split(',')[1]));
  return getPixel(readBitmap(image), 10, 10);
}

test('concurrent thumbnails each show their own view only', async () => {
  const uris = await renderViews(
    createView(),
    createView({ effectId: 'negative' }),
    createView({ rotation: 180 }),
  );

  expect(uris.map(readTopLeft)).toEqual([
    [255, 0, 0, 255],
    [0, 255, 255, 255],
    [0, 0, 0, 0],
  ]);
});

test('thumbnails share one surface', async () => {
  const createSurface = jest.spyOn(context.services, 'createSkiaSurface');

  await renderViews(createView({ effectId: 'lagoon' }), createView({ effectId: 'ember' }));

  expect(createSurface).toHaveBeenCalledTimes(1);
});

test('a thumbnail that is cancelled before its turn is not drawn', async () => {
  const controller = new AbortController();
  const view = createView({ effectId: 'comic' });

  const result = renderView(view, controller.signal);
  controller.abort();

  expect(await result).toBeNull();
  expect(isCached(view)).toBe(false);
});

test('a thumbnail whose image failed to load is not cached', async () => {
  context.services.files.readFile.mockRejectedValue(new Error('ENOENT'));
  const view = createView({ imageId: 'missing' });

  await renderViews(view);

  expect(isCached(view)).toBe(false);
});

test('a failed thumbnail does not block the queue', async () => {
  jest.spyOn(context.services, 'createSkiaSurface').mockReturnValueOnce(null);
  await expect(renderViews(createView())).rejects.toThrow('createSkiaSurface');

  const [uri] = await renderViews(createView());

  expect(readTopLeft(uri)).toEqual([255, 0, 0, 255]);
});

test('the oldest thumbnail is evicted when the cache is full', async () => {
  const imagePrototype = Object.getPrototypeOf(Skia.Surface.Make(1, 1).makeImageSnapshot());
  jest.spyOn(imagePrototype, 'encodeToBase64').mockReturnValue('A'.repeat(0.4 * MAX_CACHE_LENGTH));
  const views = [1, 2, 3].map(rotation => createView({ rotation }));

  await renderViews(...views);

  expect(views.map(isCached)).toEqual([false, true, true]);
});
