import type { Area } from '../../../artwork/geometry';
import { normalizeAngle, type Point } from '../../../artwork/math';
import type { Layer } from '../../../artwork/types';
import type { LayerTransform } from '../../../store/editorLayerThunks';

const MOVE_DISTANCE = 20;
const RESIZE_FACTOR = 1.1;
const ROTATION_STEP = 15;

export const MOVE_DIRECTIONS = {
  moveLeft: { x: -1, y: 0 },
  moveRight: { x: 1, y: 0 },
  moveUp: { x: 0, y: -1 },
  moveDown: { x: 0, y: 1 },
} satisfies Record<string, Point>;

export type MoveAction = keyof typeof MOVE_DIRECTIONS;
export const MOVE_ACTIONS = Object.keys(MOVE_DIRECTIONS) as MoveAction[];

/** The gestures as discrete steps, for screen readers. */
export const LAYER_ACTIONS = [
  ...MOVE_ACTIONS,
  'center',
  'enlarge',
  'shrink',
  'rotateLeft',
  'rotateRight',
] as const;

export type LayerAction = (typeof LAYER_ACTIONS)[number];

export function getMovedPosition(layer: Layer, action: MoveAction, distance: number): Point {
  const direction = MOVE_DIRECTIONS[action];
  return { x: layer.x + direction.x * distance, y: layer.y + direction.y * distance };
}

export function getActionTransform(layer: Layer, action: LayerAction, area: Area): LayerTransform {
  switch (action) {
    case 'center':
      return { x: area.w / 2 };
    case 'enlarge':
      return { factor: RESIZE_FACTOR };
    case 'shrink':
      return { factor: 1 / RESIZE_FACTOR };
    case 'rotateLeft':
      return { rotation: normalizeAngle(layer.rotation - ROTATION_STEP) };
    case 'rotateRight':
      return { rotation: normalizeAngle(layer.rotation + ROTATION_STEP) };
    default:
      return getMovedPosition(layer, action, MOVE_DISTANCE);
  }
}
