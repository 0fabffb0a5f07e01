import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import type { DeviceServices } from './device/deviceServices';
import type { AlbumImage, ImageFormat, ResizedImage } from './device/imageServices';

const MAX_LONG_SIDE = 4000;
const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const EDITOR_LONG_SIDE = 1280;
const ALPHA_SAMPLE_LONG_SIDE = 256;
const JPEG_QUALITY = 92;
// File size is only roughly proportional to pixel count.
const DOWNSCALE_MARGIN = 0.95;

type ImageServices = Pick<DeviceServices, 'files' | 'resizeImage'>;

/** A temporary file that is within the upload limits. */
export interface PreparedImage extends ResizedImage {
  format: ImageFormat;
}

async function encodeImage(
  services: ImageServices,
  uri: string,
  maxLongSide: number,
  format: ImageFormat,
): Promise<PreparedImage> {
  const image = await services.resizeImage(uri, { maxLongSide, format, quality: JPEG_QUALITY });
  return { ...image, format };
}

/** Reads pixels, because the iOS picker reports HEIC and WebP files as JPEG. */
async function detectTransparency(services: ImageServices, uri: string): Promise<boolean> {
  const sample = await encodeImage(services, uri, ALPHA_SAMPLE_LONG_SIDE, 'PNG');
  const bytes = await services.files.readTemporaryFile(sample.uri);
  await services.files.deleteTemporaryFile(sample.uri);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const channels = image?.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  if (!channels) {
    throw new Error(`Skia could not decode a PNG sample of ${bytes.length} bytes`);
  }
  return channels.some((value, index) => index % 4 === 3 && value < 255);
}

/**
 * Returns an upright copy of at most 4000 px and 10 MB. A transparent image stays PNG and is
 * downscaled until it fits; an opaque PNG that is too large becomes a JPEG and keeps its pixels.
 */
export async function prepareImage(
  services: ImageServices,
  { uri, mimeType }: Pick<AlbumImage, 'uri' | 'mimeType'>,
): Promise<PreparedImage> {
  const isTransparent = await detectTransparency(services, uri);
  const format = isTransparent || mimeType === 'image/png' ? 'PNG' : 'JPEG';
  let image = await encodeImage(services, uri, MAX_LONG_SIDE, format);
  while (image.byteCount > MAX_BYTE_COUNT) {
    await services.files.deleteTemporaryFile(image.uri);
    image =
      image.format === 'PNG' && !isTransparent
        ? await encodeImage(services, uri, MAX_LONG_SIDE, 'JPEG')
        : await encodeImage(services, uri, estimateFittingLongSide(image), image.format);
  }
  return image;
}

function estimateFittingLongSide({ width, height, byteCount }: ResizedImage): number {
  const ratio = Math.sqrt(MAX_BYTE_COUNT / byteCount) * DOWNSCALE_MARGIN;
  return Math.floor(Math.max(width, height) * ratio);
}

export function createEditorCopy(
  services: ImageServices,
  { uri, format }: PreparedImage,
): Promise<PreparedImage> {
  return encodeImage(services, uri, EDITOR_LONG_SIDE, format);
}
