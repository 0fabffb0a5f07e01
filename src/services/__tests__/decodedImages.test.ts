import { createQuadrantLayer, createSceneContext, createSide } from '../../testing/sceneFixtures';
import {
  EVICTION_DELAY_MS,
  getDecodedImage,
  loadImage,
  MAX_UNUSED_IMAGE_COUNT,
  retainImages,
} from '../decodedImages';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openImage(services) {
  const layer = createQuadrantLayer();
  const release = retainImages(createSide(layer));
  await loadImage(services, layer);
  const disposeSpies = getDecodedImage(layer.imageId).map(level => jest.spyOn(level, 'dispose'));
  return { release, isDisposed: () => disposeSpies.every(spy => spy.mock.calls.length === 1) };
}

async function openAndReleaseImages(services, imageCount) {
  const images = await Promise.all(Array.from({ length: imageCount }, () => openImage(services)));
  images.forEach(image => image.release());
  jest.advanceTimersByTime(EVICTION_DELAY_MS);
  return images;
}

test('concurrent loads of one image read it once', async () => {
  const { services } = createSceneContext();
  const layer = createQuadrantLayer();

  await Promise.all([loadImage(services, layer), loadImage(services, layer)]);

  expect(services.files.readFile).toHaveBeenCalledTimes(1);
});

test('of 20 released images, all but the latest are disposed', async () => {
  const images = await openAndReleaseImages(createSceneContext().services, 20);

  const keptImages = images.filter(image => !image.isDisposed());

  expect(keptImages).toEqual(images.slice(-MAX_UNUSED_IMAGE_COUNT));
});

test('a retained image is not disposed', async () => {
  const { services } = createSceneContext();
  const retainedImage = await openImage(services);

  await openAndReleaseImages(services, 20);

  expect(retainedImage.isDisposed()).toBe(false);
});

test('a file that is not an image is rejected', async () => {
  const { services } = createSceneContext();
  services.files.readFile.mockResolvedValue(new Uint8Array(8));

  await expect(loadImage(services, createQuadrantLayer())).rejects.toThrow('could not decode');
});
