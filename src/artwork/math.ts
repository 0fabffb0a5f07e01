export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function roundTo(value: number, decimalCount: number): number {
  'worklet';
  const factor = 10 ** decimalCount;
  // Adding 0 converts -0, which JSON does not preserve.
  return Math.round(value * factor) / factor + 0;
}

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  'worklet';
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in (-180, 180]. */
export function normalizeAngle(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

/** Rotates `point` clockwise about the origin, with y pointing down. */
export function rotatePoint(point: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the clockwise angle of the line from `from` to `to`, in degrees from the x axis. */
export function getAngle(from: Point, to: Point): number {
  'worklet';
  return toDegrees(Math.atan2(to.y - from.y, to.x - from.x));
}
