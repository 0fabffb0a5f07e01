import type { Page } from '@playwright/test';
import type { AlbumFile } from './create';

/** Returns a JPEG whose stored quadrants are, in reading order, red, green, blue and yellow. */
export async function createOrientedJpeg(
  page: Page,
  size: { width: number; height: number },
  orientation: number,
): Promise<AlbumFile> {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.scale(width / 2, height / 2);
    ['#F00', '#0F0', '#00F', '#FF0'].forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
    });
    return canvas.toDataURL('image/jpeg');
  }, size);
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  // APP1 marker and length, "Exif", a big-endian TIFF header, and one directory with tag 0x0112.
  const exifHex = `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const exif = Buffer.from(exifHex.replaceAll(' ', ''), 'hex');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns the colour initials of the image's quadrants in reading order, such as "RGBY". */
export function readQuadrants(page: Page, image: Buffer): Promise<string> {
  return page.evaluate(
    async bytes => {
      const context = new OffscreenCanvas(2, 2).getContext('2d', { willReadFrequently: true })!;
      context.imageSmoothingEnabled = false;
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0, 2, 2);
      const initials: Record<string, string> = { '100': 'R', '010': 'G', '001': 'B', '110': 'Y' };
      const bits = context.getImageData(0, 0, 2, 2).data.map(value => Math.round(value / 255));
      return [0, 4, 8, 12]
        .map(offset => initials[bits.slice(offset, offset + 3).join('')])
        .join('');
    },
    [...image],
  );
}
