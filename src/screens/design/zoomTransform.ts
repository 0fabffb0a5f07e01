import { MOCKUP_HEIGHT, MOCKUP_WIDTH } from '../../artwork/types';

const MIN_SCALE = 1;
const MAX_SCALE = 4;

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

/** The preview's offset from the viewport's centre. At `scale` 1 it is as wide as the viewport. */
interface ZoomTransform extends Point {
  scale: number;
}

/** Limits the offset so that no edge of the preview moves inside the viewport. */
export function clampOffset({ x, y, scale }: ZoomTransform, viewport: Size): ZoomTransform {
  'worklet';
  const width = viewport.width * scale;
  const maxX = (width - viewport.width) / 2;
  const maxY = Math.max(0, ((width * MOCKUP_HEIGHT) / MOCKUP_WIDTH - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}

/** Changes the scale and keeps the content under `focus`, a point in the viewport, stationary. */
export function zoomAroundPoint(
  transform: ZoomTransform,
  requestedScale: number,
  focus: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, requestedScale));
  const ratio = scale / transform.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  const x = focusX + (transform.x - focusX) * ratio;
  const y = focusY + (transform.y - focusY) * ratio;
  return clampOffset({ scale, x, y }, viewport);
}
