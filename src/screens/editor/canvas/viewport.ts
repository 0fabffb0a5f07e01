import type { Frame } from '../../../artwork/geometry';
import type { Point, Size } from '../../../artwork/math';
import { MOCKUP_HEIGHT, MOCKUP_WIDTH } from '../../../artwork/types';
import type { Rectangle } from '../../../services/api/generatedApi';

/** Points beside the print area, for the floating buttons. */
const SIDE_MARGIN = 63;
const VERTICAL_MARGIN = 10;
/** Mock-up pixels above the print area that are enough to show the collar. */
const COLLAR_HEIGHT = 245;
const MIN_SCALE = 0.05;

/** Maps print-area coordinates to the canvas. (`x`, `y`) is the print area's top-left corner. */
export interface Viewport extends Point, Size {
  /** Canvas points for each mock-up pixel. */
  scale: number;
}

/** Returns the viewport in which the print area is as large as the canvas allows. */
export function getPrintAreaViewport(canvas: Size, area: Rectangle): Viewport {
  const scale = Math.max(
    MIN_SCALE,
    Math.min(
      (canvas.width - 2 * SIDE_MARGIN) / area.w,
      (canvas.height - 2 * VERTICAL_MARGIN) / area.h,
    ),
  );
  const y = Math.min(canvas.height - VERTICAL_MARGIN - area.h * scale, COLLAR_HEIGHT * scale);
  return { ...canvas, scale, x: (canvas.width - area.w * scale) / 2, y };
}

export function getWholeShirtViewport(canvas: Size, area: Rectangle): Viewport {
  const scale = Math.min(canvas.width / MOCKUP_WIDTH, canvas.height / MOCKUP_HEIGHT);
  return {
    ...canvas,
    scale,
    x: canvas.width / 2 + (area.x - MOCKUP_WIDTH / 2) * scale,
    y: canvas.height / 2 + (area.y - MOCKUP_HEIGHT / 2) * scale,
  };
}

export function toAreaPoint(point: Point, viewport: Viewport): Point {
  'worklet';
  return { x: (point.x - viewport.x) / viewport.scale, y: (point.y - viewport.y) / viewport.scale };
}

export function toCanvasFrame(frame: Frame, viewport: Viewport, minSize: number): Frame {
  'worklet';
  return {
    x: viewport.x + frame.x * viewport.scale,
    y: viewport.y + frame.y * viewport.scale,
    width: Math.max(frame.width * viewport.scale, minSize),
    height: Math.max(frame.height * viewport.scale, minSize),
    rotation: frame.rotation,
  };
}
