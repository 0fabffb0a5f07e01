import type { ResizedImage, ResizeOptions } from '../../src/services/device/imageServices';
import { readBlob } from './files';

/** Encodes `source` through an sRGB canvas. The browser applies its EXIF orientation. */
export async function encodeImage(
  source: ImageBitmapSource,
  { maxLongSide, format, quality }: ResizeOptions,
): Promise<ResizedImage> {
  const bitmap = await createImageBitmap(source);
  const ratio = Math.min(1, maxLongSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * ratio));
  const height = Math.max(1, Math.round(bitmap.height * ratio));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const type = `image/${format.toLowerCase()}`;
  const blob = await canvas.convertToBlob({ type, quality: quality / 100 });
  return { uri: URL.createObjectURL(blob), width, height, byteCount: blob.size };
}

export async function resizeImage(uri: string, options: ResizeOptions): Promise<ResizedImage> {
  return encodeImage(await readBlob(uri), options);
}
