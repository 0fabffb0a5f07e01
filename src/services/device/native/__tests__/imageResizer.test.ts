import { NativeModules } from 'react-native';

// The library's JavaScript runs, and reads this native module when it is imported.
const createResizedImage = jest.fn();
NativeModules.ImageResizer = { createResizedImage };
const { resizeImage } = require('../imageResizer');

const OPTIONS = { maxLongSide: 4000, format: 'PNG', quality: 92 };

async function captureNativeArguments() {
  createResizedImage.mockResolvedValue({});
  await resizeImage('file:///photo.jpg', OPTIONS);
  const [uri, width, height, format, quality, mode, onlyScaleDown, rotation, outputPath, keepMeta] =
    createResizedImage.mock.lastCall;
  return {
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    rotation,
    outputPath,
    keepMeta,
  };
}

test('resizeImage returns the dimensions and size of the written file', async () => {
  const file = { uri: 'file:///cache/a.png', width: 3000, height: 4000 };
  createResizedImage.mockResolvedValue({ ...file, path: '/cache/a.png', name: 'a.png', size: 512 });

  expect(await resizeImage('file:///photo.jpg', OPTIONS)).toEqual({ ...file, byteCount: 512 });
});

test('resizeImage limits the long side and never enlarges', async () => {
  expect(await captureNativeArguments()).toMatchObject({
    width: 4000,
    height: 4000,
    mode: 'contain',
    onlyScaleDown: true,
  });
});

test('resizeImage requests no rotation, which would break mirrored orientations', async () => {
  expect((await captureNativeArguments()).rotation).toBe(0);
});

test('resizeImage drops EXIF data', async () => {
  expect((await captureNativeArguments()).keepMeta).toBe(false);
});

test('resizeImage rejects for a file that cannot be decoded', async () => {
  createResizedImage.mockRejectedValue(new Error('Unable to load source image from path'));

  await expect(resizeImage('file:///notes.pdf', OPTIONS)).rejects.toThrow('Unable to load');
});
