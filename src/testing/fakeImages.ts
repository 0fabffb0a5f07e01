import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeServices } from './fakeServices';

export function decodeImage(bytes) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

export function readAlpha(bytes, x, y) {
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return decodeImage(bytes).readPixels(x, y, info)[3];
}

/** The first `transparentWidth` columns are transparent. Noise makes the file incompressible. */
export function createImageBytes({
  width,
  height,
  format = 'PNG',
  transparentWidth = 0,
  hasNoise = false,
}) {
  const byteCount = width * height * 4;
  const pixels = hasNoise ? randomBytes(byteCount) : Buffer.alloc(byteCount, 128);
  for (let index = 0; index < width * height; index++) {
    pixels[index * 4 + 3] = index % width < transparentWidth ? 0 : 255;
  }
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4);
  return image.encodeToBytes(ImageFormat[format], 90);
}

export function writeTemporaryFile({ files }, bytes) {
  const path = `temporary/${randomUUID()}`;
  files.contents.set(path, bytes);
  return `file:///${path}`;
}

/** Fake services whose resizer decodes, scales and encodes real pixels. */
export function createFakeImageServices(overrides = {}) {
  const services = createFakeServices({
    async resizeImage(uri, { maxLongSide, format, quality }) {
      const source = decodeImage(await services.files.readTemporaryFile(uri));
      const ratio = Math.min(1, maxLongSide / Math.max(source.width(), source.height()));
      const width = Math.round(source.width() * ratio);
      const height = Math.round(source.height() * ratio);
      const surface = Skia.Surface.Make(width, height);
      surface.getCanvas().scale(width / source.width(), height / source.height());
      surface.getCanvas().drawImage(source, 0, 0);
      const bytes = surface.makeImageSnapshot().encodeToBytes(ImageFormat[format], quality);
      source.dispose();
      surface.dispose();
      return { uri: writeTemporaryFile(services, bytes), width, height, byteCount: bytes.length };
    },
    ...overrides,
  });
  return services;
}
