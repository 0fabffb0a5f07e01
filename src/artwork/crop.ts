import type { Crop, ImageLayer } from '../services/api/generatedApi';
import { clampNumber, type Point } from './math';

export const FULL_CROP: Crop = { x: 0, y: 0, w: 1, h: 1 };
/** The smallest crop that the server accepts, as a fraction of each side of the image. */
const MIN_CROP_FRACTION = 0.01;
/** The smallest crop that a gesture makes. */
const MIN_GESTURE_FRACTION = 0.1;

export type ImageShape = ImageLayer['shape'];

/** These shapes are distorted in a frame that is not square. */
export function requiresSquareCrop(shape: ImageShape): boolean {
  return shape === 'circle' || shape === 'heart' || shape === 'star';
}

export function getCropCenter(crop: Crop): Point {
  'worklet';
  return { x: crop.x + crop.w / 2, y: crop.y + crop.h / 2 };
}

/** Returns the crop of `width` x `height` that is nearest to `center` and inside the image. */
export function placeCrop(center: Point, width: number, height: number): Crop {
  'worklet';
  const w = clampNumber(width, MIN_CROP_FRACTION, 1);
  const h = clampNumber(height, MIN_CROP_FRACTION, 1);
  return {
    x: clampNumber(center.x - w / 2, 0, 1 - w),
    y: clampNumber(center.y - h / 2, 0, 1 - h),
    w,
    h,
  };
}

export function moveCrop(crop: Crop, offset: Point): Crop {
  'worklet';
  const center = getCropCenter(crop);
  return placeCrop({ x: center.x + offset.x, y: center.y + offset.y }, crop.w, crop.h);
}

/** Scales `crop` about its centre and keeps its aspect ratio. */
export function scaleCrop(crop: Crop, factor: number): Crop {
  'worklet';
  const longSide = Math.max(crop.w, crop.h);
  const limited = clampNumber(factor, MIN_GESTURE_FRACTION / longSide, 1 / longSide);
  return placeCrop(getCropCenter(crop), crop.w * limited, crop.h * limited);
}

/** Moves the `corner` of `crop` (each coordinate -1 or 1) by `offset`; the opposite one stays. */
export function moveCropCorner(
  crop: Crop,
  corner: Point,
  offset: Point,
  isAspectLocked: boolean,
): Crop {
  'worklet';
  const anchorX = corner.x > 0 ? crop.x : crop.x + crop.w;
  const anchorY = corner.y > 0 ? crop.y : crop.y + crop.h;
  const maxWidth = corner.x > 0 ? 1 - anchorX : anchorX;
  const maxHeight = corner.y > 0 ? 1 - anchorY : anchorY;
  let width = clampNumber(crop.w + offset.x * corner.x, MIN_GESTURE_FRACTION, maxWidth);
  let height = clampNumber(crop.h + offset.y * corner.y, MIN_GESTURE_FRACTION, maxHeight);
  if (isAspectLocked) {
    const meanFactor = (width / crop.w + height / crop.h) / 2;
    const factor = Math.min(meanFactor, maxWidth / crop.w, maxHeight / crop.h);
    width = crop.w * factor;
    height = crop.h * factor;
  }
  const center = { x: anchorX + (corner.x * width) / 2, y: anchorY + (corner.y * height) / 2 };
  return placeCrop(center, width, height);
}

/** Returns a crop with `aspectRatio` (width / height) and the layer's present centre and zoom. */
export function getCropForAspectRatio(layer: ImageLayer, aspectRatio: number): Crop {
  const ratio = (aspectRatio * layer.imageHeight) / layer.imageWidth;
  const longSide = Math.max(layer.crop.w, layer.crop.h);
  const [width, height] = [Math.min(1, ratio), Math.min(1, 1 / ratio)];
  return placeCrop(getCropCenter(layer.crop), width * longSide, height * longSide);
}

/** Converts between a crop of the stored image and the same crop of the flipped image. */
export function flipCrop(crop: Crop, { flipX, flipY }: Pick<ImageLayer, 'flipX' | 'flipY'>): Crop {
  const { x, y } = getCropCenter(crop);
  return placeCrop({ x: flipX ? 1 - x : x, y: flipY ? 1 - y : y }, crop.w, crop.h);
}
