import {
  canFrameFit,
  clampFramePosition,
  getFitFactor,
  getMaxResizeFactor,
  isFrameInside,
  type Area,
  type Frame,
} from './geometry';
import type { Range } from './limits';
import { clampNumber, normalizeAngle } from './math';

const SNAP_DISTANCE = 7;
const SNAP_ANGLE = 3;
/** A frame that can grow by less than this factor at any position fills the area. */
const MIN_USEFUL_FACTOR = 1.01;

/** What the fingers have done since a gesture started. */
export interface FrameChange {
  translationX: number;
  translationY: number;
  factor: number;
  rotation: number;
}

export const NO_CHANGE: FrameChange = { translationX: 0, translationY: 0, factor: 1, rotation: 0 };

/** Why a resize or rotation stopped: only `atEdge` is resolved by moving the layer. */
export type Rejection = 'atEdge' | 'tooLarge';

export interface TransformResult {
  frame: Frame;
  isSnappedX: boolean;
  isSnappedY: boolean;
  isAngleSnapped: boolean;
  rejection: Rejection | null;
}

interface TransformInput {
  start: Frame;
  /** The result of the previous update, from which a resize or rotation continues. */
  previous: Frame;
  change: FrameChange;
  factorRange: Range;
  area: Area;
}

function scaleFrame(frame: Frame, factor: number): Frame {
  'worklet';
  return { ...frame, width: frame.width * factor, height: frame.height * factor };
}

type LimitedTransform = Pick<TransformResult, 'frame' | 'rejection'>;

/** Scales `frame` about its centre by `factor`, or as far as `area` allows. */
export function resizeFrameWithin(frame: Frame, factor: number, area: Area): LimitedTransform {
  'worklet';
  const requested = scaleFrame(frame, factor);
  if (factor <= 1 || isFrameInside(requested, area)) {
    return { frame: requested, rejection: null };
  }
  const limited = scaleFrame(frame, Math.max(1, getMaxResizeFactor(frame, area)));
  const canGrowElsewhere = getFitFactor(limited, area) >= MIN_USEFUL_FACTOR;
  return { frame: limited, rejection: canGrowElsewhere ? 'atEdge' : 'tooLarge' };
}

/** Rotates `frame` to `rotation`, or else to the last whole degree before it leaves `area`. */
export function rotateFrameWithin(frame: Frame, rotation: number, area: Area): LimitedTransform {
  'worklet';
  if (rotation === frame.rotation || isFrameInside({ ...frame, rotation }, area)) {
    return { frame: { ...frame, rotation }, rejection: null };
  }
  const step = Math.sign(rotation - frame.rotation);
  let limited = frame;
  let next = { ...frame, rotation: Math.round(frame.rotation) + step };
  while ((rotation - next.rotation) * step > 0 && isFrameInside(next, area)) {
    limited = next;
    next = { ...frame, rotation: next.rotation + step };
  }
  return { frame: limited, rejection: canFrameFit(next, area) ? 'atEdge' : 'tooLarge' };
}

/**
 * Applies a simultaneous move, resize and rotation. The move is clamped to `area`; the resize and
 * the rotation then stop at its edge and never change the position.
 */
export function transformFrame(input: TransformInput): TransformResult {
  'worklet';
  const { start, previous, change, factorRange, area } = input;

  const x = start.x + change.translationX;
  const y = start.y + change.translationY;
  const isMoved = change.translationX !== 0 || change.translationY !== 0;
  const isSnappedX = isMoved && Math.abs(x - area.w / 2) <= SNAP_DISTANCE;
  const isSnappedY = isMoved && Math.abs(y - area.h / 2) <= SNAP_DISTANCE;
  const factor = clampNumber(change.factor, factorRange.min, factorRange.max);
  const acceptedFactor = Math.min(factor, previous.width / start.width);
  const dragged = {
    ...scaleFrame(start, acceptedFactor),
    x: isSnappedX ? area.w / 2 : x,
    y: isSnappedY ? area.h / 2 : y,
    rotation: previous.rotation,
  };
  const moved = isMoved ? { ...dragged, ...clampFramePosition(dragged, area) } : dragged;

  const freeAngle = start.rotation + change.rotation;
  const rightAngle = Math.round(freeAngle / 90) * 90;
  const isNearRightAngle = change.rotation !== 0 && Math.abs(freeAngle - rightAngle) <= SNAP_ANGLE;
  const angle = isNearRightAngle ? rightAngle : freeAngle;
  const nearestAngle = angle - 360 * Math.round((angle - previous.rotation) / 360);
  const rotated = rotateFrameWithin(moved, nearestAngle, area);
  const { frame, rejection } = resizeFrameWithin(rotated.frame, factor / acceptedFactor, area);

  return {
    frame: { ...frame, rotation: normalizeAngle(frame.rotation) },
    isSnappedX,
    isSnappedY,
    isAngleSnapped: isNearRightAngle && !rotated.rejection,
    rejection: rotated.rejection ?? rejection,
  };
}
