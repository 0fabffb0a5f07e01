import { canFrameFit, clampFramePosition, getFitFactor, type Area, type Frame } from './geometry';
import type { Range } from './limits';
import { clamp, normalizeAngle } from './math';

const SNAP_DISTANCE = 7;
const SNAP_ANGLE = 3;

/** What the fingers have done since a gesture started. */
export interface FrameChange {
  translationX: number;
  translationY: number;
  factor: number;
  rotation: number;
}

export const NO_CHANGE: FrameChange = { translationX: 0, translationY: 0, factor: 1, rotation: 0 };

export interface TransformResult {
  frame: Frame;
  isSnappedX: boolean;
  isSnappedY: boolean;
  isAngleSnapped: boolean;
  /** The requested size or rotation does not fit in the area. */
  isRejected: boolean;
}

interface TransformInput {
  start: Frame;
  /** The result of the previous update, whose rotation stays if the new one is rejected. */
  previous: Frame;
  change: FrameChange;
  factorRange: Range;
  area: Area;
}

function scaleFrame(frame: Frame, factor: number, rotation: number): Frame {
  'worklet';
  return { ...frame, width: frame.width * factor, height: frame.height * factor, rotation };
}

/** Applies a simultaneous move, resize and rotation. The result is always inside `area`. */
export function transformFrame(input: TransformInput): TransformResult {
  'worklet';
  const { start, previous, change, factorRange, area } = input;

  const freeAngle = start.rotation + change.rotation;
  const rightAngle = Math.round(freeAngle / 90) * 90;
  const isNearRightAngle = change.rotation !== 0 && Math.abs(freeAngle - rightAngle) <= SNAP_ANGLE;
  const requestedRotation = normalizeAngle(isNearRightAngle ? rightAngle : freeAngle);
  const requestedFactor = clamp(change.factor, factorRange.min, factorRange.max);

  const rotatedFactor = Math.min(requestedFactor, previous.width / start.width);
  const canRotate = canFrameFit(scaleFrame(start, rotatedFactor, requestedRotation), area);
  const rotation = canRotate ? requestedRotation : previous.rotation;
  const canResize = canFrameFit(scaleFrame(start, requestedFactor, rotation), area);
  const factor = canResize
    ? requestedFactor
    : Math.max(getFitFactor({ ...start, rotation }, area), rotatedFactor);

  const x = start.x + change.translationX;
  const y = start.y + change.translationY;
  const isMoved = change.translationX !== 0 || change.translationY !== 0;
  const isSnappedX = isMoved && Math.abs(x - area.w / 2) <= SNAP_DISTANCE;
  const isSnappedY = isMoved && Math.abs(y - area.h / 2) <= SNAP_DISTANCE;
  const frame = {
    ...scaleFrame(start, factor, rotation),
    x: isSnappedX ? area.w / 2 : x,
    y: isSnappedY ? area.h / 2 : y,
  };
  return {
    frame: { ...frame, ...clampFramePosition(frame, area) },
    isSnappedX,
    isSnappedY,
    isAngleSnapped: isNearRightAngle && canRotate,
    isRejected: !canRotate || !canResize,
  };
}
