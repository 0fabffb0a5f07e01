import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Bounds } from '../artwork/geometry';
import { drawSide, type SideView } from '../artwork/scene/drawSide';
import type { SceneAssets } from '../artwork/scene/sceneAssets';

// Reading a global in a per-pixel loop is slow in Jest's sandbox.
const { abs, max, min } = Math;
const MIN_INK_ALPHA = 64;

/** Rows of premultiplied RGBA. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

export function readBitmap(image: SkImage): Bitmap {
  const size = { width: image.width(), height: image.height() };
  const info = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return { ...size, data: image.readPixels(0, 0, info) as Uint8Array };
}

/** Skia's reconciler renders outside act(), and awaiting it inside act() would never finish. */
export async function runWithoutAct<Result>(task: () => Promise<Result>): Promise<Result> {
  const previousValue = globalThis.IS_REACT_ACT_ENVIRONMENT;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  try {
    return await task();
  } finally {
    globalThis.IS_REACT_ACT_ENVIRONMENT = previousValue;
  }
}

export async function drawBitmap(view: SideView, assets: SceneAssets): Promise<Bitmap> {
  const surface = Skia.Surface.Make(view.width, view.height);
  const image = await runWithoutAct(() => drawSide(surface, view, assets));
  const bitmap = readBitmap(image);
  image.dispose();
  surface.dispose();
  return bitmap;
}

/** Returns a PNG whose quadrants are red, green, blue and transparent, in reading order. */
export function encodeQuadrantImage(size = 64): Uint8Array {
  const surface = Skia.Surface.Make(size, size);
  const paint = Skia.Paint();
  const half = size / 2;
  surface.getCanvas().clear(Skia.Color('transparent'));
  ['#FF0000', '#00FF00', '#0000FF'].forEach((color, index) => {
    paint.setColor(Skia.Color(color));
    const quadrant = Skia.XYWHRect((index % 2) * half, (index >> 1) * half, half, half);
    surface.getCanvas().drawRect(quadrant, paint);
  });
  return surface.makeImageSnapshot().encodeToBytes();
}

export function getPixel({ width, data }: Bitmap, x: number, y: number): number[] {
  const offset = 4 * (y * width + x);
  return [...data.subarray(offset, offset + 4)];
}

export function cropBitmap(bitmap: Bitmap, { left, top, right, bottom }: Bounds): Bitmap {
  const [width, height] = [right - left, bottom - top];
  const data = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 4 * ((top + row) * bitmap.width + left);
    data.set(bitmap.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { width, height, data };
}

/**
 * Returns the mean difference, from 0 to 255, of the channel that differs most, over the pixels
 * that either bitmap inks. It is NaN if neither has ink.
 */
export function getMeanDifference({ data: first }: Bitmap, { data: second }: Bitmap): number {
  const sums = [0, 0, 0, 0];
  let inkedCount = 0;
  for (let offset = 0; offset < first.length; offset += 4) {
    if (first[offset + 3] || second[offset + 3]) {
      inkedCount++;
      for (let channel = 0; channel < 4; channel++) {
        sums[channel] += abs(first[offset + channel] - second[offset + channel]);
      }
    }
  }
  return max(...sums) / inkedCount;
}

export function getInkBounds({ width, height, data }: Bitmap): Bounds {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[4 * (y * width + x) + 3] >= MIN_INK_ALPHA) {
        left = min(left, x);
        top = min(top, y);
        right = max(right, x + 1);
        bottom = max(bottom, y + 1);
      }
    }
  }
  return { left, top, right, bottom };
}
