import { getLayerFrame, toFramePoint, type Frame } from './geometry';
import { rotatePoint, type Point } from './math';
import type { Layer } from './types';

/** The approximate centre of a glyph from its origin, and the radius around it, in em. */
const GLYPH_CENTER = { x: 0.3, y: -0.35 };
const GLYPH_RADIUS = 0.7;

/** The part of a layer that hit testing needs, small enough to copy to the UI thread. */
export interface HitTarget {
  layerId: string;
  frame: Frame;
  /** Set for curved text, whose frame is mostly empty and often surrounds another layer. */
  glyphCircles: (Point & { radius: number })[] | null;
}

export function createHitTarget(layer: Layer): HitTarget {
  const target = { layerId: layer.id, frame: getLayerFrame(layer), glyphCircles: null };
  if (layer.type !== 'text' || layer.curve === 0) {
    return target;
  }
  const glyphCircles = layer.glyphs.map(glyph => {
    const offset = rotatePoint(GLYPH_CENTER, glyph.rotation);
    return {
      x: glyph.x + offset.x * layer.fontSize,
      y: glyph.y + offset.y * layer.fontSize,
      radius: GLYPH_RADIUS * layer.fontSize,
    };
  });
  return { ...target, glyphCircles };
}

/** Tests `point` against `frame`, enlarged to at least `minSize` on each axis. */
export function isPointInFrame(point: Point, frame: Frame, minSize: number): boolean {
  'worklet';
  const { x, y } = toFramePoint(point, frame);
  return (
    Math.abs(x) <= Math.max(frame.width, minSize) / 2 &&
    Math.abs(y) <= Math.max(frame.height, minSize) / 2
  );
}

function isPointOnInk(point: Point, { frame, glyphCircles }: HitTarget): boolean {
  'worklet';
  if (!glyphCircles) {
    return isPointInFrame(point, frame, 0);
  }
  const { x, y } = toFramePoint(point, frame);
  return glyphCircles.some(circle => Math.hypot(x - circle.x, y - circle.y) <= circle.radius);
}

/**
 * Returns the first of `targets` (ordered front to back) with ink at `point`, or else the first
 * whose frame, enlarged to `minSize`, contains it.
 */
export function findHitTarget<Target extends HitTarget>(
  targets: Target[],
  point: Point,
  minSize: number,
): Target | undefined {
  'worklet';
  return (
    targets.find(target => isPointOnInk(point, target)) ??
    targets.find(target => isPointInFrame(point, target.frame, minSize))
  );
}
