import { NO_CHANGE, type FrameChange } from '../../../artwork/frameTransform';
import type { Frame } from '../../../artwork/geometry';
import { getAngle, getDistance, rotatePoint, type Point } from '../../../artwork/math';
import { sizes } from '../../../theme/tokens';

/** The selection frame is at least this many points on each side, so that its handles are apart. */
export const MIN_SELECTION_SIZE = 24;
const HANDLE_RADIUS = sizes.touchTarget / 2;

/** Clockwise from the top left, in half sizes from the centre. */
export const CORNERS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

export function isRotateCorner(corner: Point): boolean {
  'worklet';
  return corner.x > 0 && corner.y > 0;
}

export function getCornerPoint(frame: Frame, corner: Point): Point {
  'worklet';
  const local = { x: (corner.x * frame.width) / 2, y: (corner.y * frame.height) / 2 };
  const offset = rotatePoint(local, frame.rotation);
  return { x: frame.x + offset.x, y: frame.y + offset.y };
}

/** Returns the corner nearest to a touch, if it is within reach and nearer than the centre. */
export function findTouchedCorner(frame: Frame, point: Point): Point | null {
  'worklet';
  let nearestCorner: Point | null = null;
  let nearestDistance = Math.min(HANDLE_RADIUS, getDistance(point, frame));
  for (const corner of CORNERS) {
    const distance = getDistance(point, getCornerPoint(frame, corner));
    if (distance < nearestDistance) {
      nearestCorner = corner;
      nearestDistance = distance;
    }
  }
  return nearestCorner;
}

/** Converts the drag of a corner handle to a rotation or a resize about `center`. */
export function getHandleChange(corner: Point, center: Point, from: Point, to: Point): FrameChange {
  'worklet';
  if (isRotateCorner(corner)) {
    return { ...NO_CHANGE, rotation: getAngle(center, to) - getAngle(center, from) };
  }
  const projection = rotatePoint(
    { x: to.x - center.x, y: to.y - center.y },
    -getAngle(center, from),
  );
  return { ...NO_CHANGE, factor: projection.x / getDistance(center, from) };
}

export function getFramePath(frame: Frame): string {
  'worklet';
  const points = CORNERS.map(corner => getCornerPoint(frame, corner));
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
}

/** Returns one path with a circle of `radius` at each of `corners`. */
export function getHandlesPath(frame: Frame, corners: Point[], radius: number): string {
  'worklet';
  const arc = `a${radius} ${radius} 0 1 0`;
  return corners
    .map(corner => getCornerPoint(frame, corner))
    .map(({ x, y }) => `M${(x - radius).toFixed(2)} ${y.toFixed(2)}`)
    .map(start => `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`)
    .join('');
}
