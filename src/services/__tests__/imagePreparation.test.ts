import {
  createFakeImageServices,
  createImageBytes,
  readAlpha,
  writeTemporaryFile,
} from '../../testing/fakeImages';
import { createEditorCopy, prepareImage } from '../imagePreparation';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;

let services;

beforeEach(() => {
  services = createFakeImageServices();
});

function prepareFile(image, mimeType = 'image/png') {
  const uri = writeTemporaryFile(services, createImageBytes(image));
  return prepareImage(services, { uri, mimeType });
}

test('a 4100 x 100 image is downscaled to 4000 wide', async () => {
  expect(await prepareFile({ width: 4100, height: 100 })).toMatchObject({
    width: 4000,
    height: 98,
  });
});

test('a downscaled RGBA PNG keeps its transparency', async () => {
  const image = await prepareFile({ width: 4100, height: 100, transparentWidth: 2000 });

  expect(readAlpha(await services.files.readTemporaryFile(image.uri), 10, 10)).toBe(0);
});

test('the editor copy keeps transparency', async () => {
  const image = await prepareFile({ width: 4100, height: 100, transparentWidth: 2000 });

  const editorCopy = await createEditorCopy(services, image);

  expect(readAlpha(await services.files.readTemporaryFile(editorCopy.uri), 10, 10)).toBe(0);
});

test('a small image is not enlarged', async () => {
  expect(await prepareFile({ width: 60, height: 40 })).toMatchObject({ width: 60, height: 40 });
});

test('a JPEG reported as image/jpg stays a JPEG', async () => {
  const image = await prepareFile({ width: 60, height: 40, format: 'JPEG' }, 'image/jpg');

  expect(image.format).toBe('JPEG');
});

test('a transparent WebP reported as image/jpg becomes a PNG', async () => {
  const source = { width: 60, height: 40, format: 'WEBP', transparentWidth: 30 };

  expect((await prepareFile(source, 'image/jpg')).format).toBe('PNG');
});

test('an opaque PNG within the limit stays lossless', async () => {
  expect((await prepareFile({ width: 60, height: 40 })).format).toBe('PNG');
});

test('an opaque PNG over 10 MB becomes a JPEG with all its pixels', async () => {
  const image = await prepareFile({ width: 1900, height: 1900, hasNoise: true });

  expect(image).toMatchObject({ format: 'JPEG', width: 1900 });
  expect(image.byteCount).toBeLessThanOrEqual(MAX_BYTE_COUNT);
});

test('a transparent PNG over 10 MB is downscaled as a PNG until it just fits', async () => {
  const image = await prepareFile({
    width: 1900,
    height: 1900,
    hasNoise: true,
    transparentWidth: 20,
  });

  expect(image.format).toBe('PNG');
  expect(image.byteCount).toBeLessThanOrEqual(MAX_BYTE_COUNT);
  expect(image.byteCount).toBeGreaterThan(0.8 * MAX_BYTE_COUNT);
});

test('prepareImage leaves only its source and its result', async () => {
  await prepareFile({ width: 60, height: 40 });

  expect(await services.files.listFiles('temporary')).toHaveLength(2);
});
