import type { Bounds } from '../geometry';
import { rotatePoint, type Point } from '../math';
import { measureGlyph } from './fontFace';
import type { ShapedGlyph } from './shapeLine';

/** A glyph whose origin is at (`x`, `y`), in em. */
export interface PlacedGlyph extends Point {
  glyph: ShapedGlyph;
  rotation: number;
}

interface Circle extends Point {
  radius: number;
}

const EMPTY_BOUNDS: Bounds = { left: 0, top: 0, right: 0, bottom: 0 };

function getBoundingCircle({ glyph, x, y, rotation }: PlacedGlyph): Circle {
  const { left, top, right, bottom } = glyph.part.bounds;
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, rotation);
  return { x: x + center.x, y: y + center.y, radius: Math.hypot(right - left, bottom - top) / 2 };
}

function containsCircle(ink: Bounds, { x, y, radius }: Circle): boolean {
  return radius <= Math.min(x - ink.left, y - ink.top, ink.right - x, ink.bottom - y);
}

function extendInk(ink: Bounds, origin: Point, bounds: Bounds): void {
  ink.left = Math.min(ink.left, origin.x + bounds.left);
  ink.top = Math.min(ink.top, origin.y + bounds.top);
  ink.right = Math.max(ink.right, origin.x + bounds.right);
  ink.bottom = Math.max(ink.bottom, origin.y + bounds.bottom);
}

/** Returns the exact bounds of `placedGlyphs`. */
export function measureInk(placedGlyphs: PlacedGlyph[]): Bounds {
  if (placedGlyphs.length === 0) {
    return EMPTY_BOUNDS;
  }
  const ink = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  // Measuring a rotated outline is slow. Starting from the centres skips every interior glyph.
  for (const placed of placedGlyphs) {
    extendInk(ink, getBoundingCircle(placed), EMPTY_BOUNDS);
  }
  for (const placed of placedGlyphs) {
    const { font, part } = placed.glyph;
    if (placed.rotation === 0) {
      extendInk(ink, placed, part.bounds);
    } else if (!containsCircle(ink, getBoundingCircle(placed))) {
      extendInk(ink, placed, measureGlyph(font, part.glyphId, placed.rotation));
    }
  }
  return ink;
}
