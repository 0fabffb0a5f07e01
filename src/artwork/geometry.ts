import type { ImageLayer, Rectangle } from '../services/api/generatedApi';
import { clampNumber, rotatePoint, toRadians, type Point, type Size } from './math';
import type { Layer } from './types';

/** The long side of an image's frame at `scale` 1. */
export const IMAGE_BASE_SIZE = 200;
/** Absorbs rounding. The server allows 0.5, so it accepts every layer that the app does. */
const BOUNDS_TOLERANCE = 0.05;

export type Area = Pick<Rectangle, 'w' | 'h'>;

/** A layer's ink box, rotated about its centre (`x`, `y`). Gesture worklets operate on frames. */
export interface Frame extends Point, Size {
  rotation: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the size of the axis-aligned box around `frame`. */
function getRotatedSize({ width, height, rotation }: Frame): Size {
  'worklet';
  const cosine = Math.abs(Math.cos(toRadians(rotation)));
  const sine = Math.abs(Math.sin(toRadians(rotation)));
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** Returns the largest factor by which `frame` can be scaled and still fit in `area`. */
export function getFitFactor(frame: Frame, area: Area): number {
  'worklet';
  const { width, height } = getRotatedSize(frame);
  return Math.min(area.w / width, area.h / height);
}

/** Returns the largest part of `area` whose centre is `center`. */
function getCenteredArea(center: Point, area: Area): Area {
  'worklet';
  return {
    w: 2 * Math.min(center.x, area.w - center.x),
    h: 2 * Math.min(center.y, area.h - center.y),
  };
}

/** Returns the largest factor by which `frame` can be scaled inside `area` without moving. */
export function getMaxResizeFactor(frame: Frame, area: Area): number {
  'worklet';
  return getFitFactor(frame, getCenteredArea(frame, area));
}

/** Returns whether `frame` is inside `area` at some position. */
export function canFrameFit(frame: Frame, area: Area): boolean {
  'worklet';
  const { width, height } = getRotatedSize(frame);
  return width <= area.w + BOUNDS_TOLERANCE && height <= area.h + BOUNDS_TOLERANCE;
}

export function isFrameInside(frame: Frame, area: Area): boolean {
  'worklet';
  const { width, height } = getRotatedSize(frame);
  const { w, h } = getCenteredArea(frame, area);
  return Math.max(width - w, height - h) / 2 <= BOUNDS_TOLERANCE;
}

export function clampFramePosition(frame: Frame, area: Area): Point {
  'worklet';
  const { width, height } = getRotatedSize(frame);
  return {
    x: clampNumber(frame.x, width / 2, area.w - width / 2),
    y: clampNumber(frame.y, height / 2, area.h - height / 2),
  };
}

/** Converts a print-area `point` to the unrotated coordinates of `frame`, from its centre. */
export function toFramePoint(point: Point, frame: Frame): Point {
  'worklet';
  return rotatePoint({ x: point.x - frame.x, y: point.y - frame.y }, -frame.rotation);
}

/** Returns the size of the crop in the original image's pixels. */
export function getCropSize(layer: ImageLayer): Size {
  return { width: layer.crop.w * layer.imageWidth, height: layer.crop.h * layer.imageHeight };
}

export function getLayerSize(layer: Layer): Size {
  if (layer.type === 'text') {
    return { width: layer.inkWidth, height: layer.inkHeight };
  }
  const { width, height } = getCropSize(layer);
  const factor = (IMAGE_BASE_SIZE * layer.scale) / Math.max(width, height);
  return { width: width * factor, height: height * factor };
}

export function getLayerFrame(layer: Layer): Frame {
  return { x: layer.x, y: layer.y, rotation: layer.rotation, ...getLayerSize(layer) };
}

export function getLayerBounds(layer: Layer): Bounds {
  const { width, height } = getRotatedSize(getLayerFrame(layer));
  return {
    left: layer.x - width / 2,
    top: layer.y - height / 2,
    right: layer.x + width / 2,
    bottom: layer.y + height / 2,
  };
}

/** Returns the bounds of all `layers` together. */
export function getInkBounds(layers: readonly Layer[]): Bounds {
  const boxes = layers.map(getLayerBounds);
  return {
    left: Math.min(...boxes.map(box => box.left)),
    top: Math.min(...boxes.map(box => box.top)),
    right: Math.max(...boxes.map(box => box.right)),
    bottom: Math.max(...boxes.map(box => box.bottom)),
  };
}

export function isLayerInside(layer: Layer, area: Area): boolean {
  return isFrameInside(getLayerFrame(layer), area);
}

export function canLayerFit(layer: Layer, area: Area): boolean {
  return canFrameFit(getLayerFrame(layer), area);
}

export function clampLayerPosition<Kind extends Layer>(layer: Kind, area: Area): Kind {
  return { ...layer, ...clampFramePosition(getLayerFrame(layer), area) };
}

/** Returns the layers from back to front. */
export function sortLayers<Kind extends Layer>(layers: readonly Kind[]): Kind[] {
  return [...layers].sort((first, second) => first.z - second.z);
}
