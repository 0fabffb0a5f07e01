import { GestureStateManager, useManualGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { NO_CHANGE, type FrameChange } from '../../../artwork/frameTransform';
import { getAngle, getDistance, normalizeAngle, type Point } from '../../../artwork/math';

/** A touch that moves fewer points than this is a tap. */
const TAP_SLOP = 6;

interface Touch extends Point {
  id: number;
}

interface TouchState {
  touches: Touch[];
  origin: Point;
  change: FrameChange;
  isActive: boolean;
}

/** Worklets. Lengths are canvas points. */
interface TouchCallbacks {
  /** `origin` is where one finger landed, or the midpoint of two. */
  onStart: (origin: Point, isMultiTouch: boolean) => void;
  onUpdate: (change: FrameChange) => void;
  onEnd: () => void;
  onTap?: (point: Point) => void;
}

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Adds the movement of the first two fingers from `previous` to `current`. */
function addMovement(change: FrameChange, previous: Touch[], current: Touch[]): FrameChange {
  'worklet';
  const [firstFrom, secondFrom] = previous;
  const [firstTo, secondTo] = current;
  if (!firstFrom || !firstTo) {
    return change;
  }
  const from = getMidpoint(firstFrom, secondFrom ?? firstFrom);
  const to = getMidpoint(firstTo, secondTo ?? firstTo);
  const result = {
    ...change,
    translationX: change.translationX + to.x - from.x,
    translationY: change.translationY + to.y - from.y,
  };
  if (secondFrom && secondTo) {
    const spanFrom = Math.max(1, getDistance(firstFrom, secondFrom));
    result.factor *= Math.max(1, getDistance(firstTo, secondTo)) / spanFrom;
    result.rotation += normalizeAngle(
      getAngle(firstTo, secondTo) - getAngle(firstFrom, secondFrom),
    );
  }
  return result;
}

/**
 * Recognises drag, pinch and rotation as one gesture that lasts until the last finger lifts.
 * Separate pan, pinch and rotation gestures would each discard the movement before they activate.
 */
export function useTouchGesture({ onStart, onUpdate, onEnd, onTap }: TouchCallbacks) {
  const touchState = useSharedValue<TouchState | null>(null);

  function finishGesture(): void {
    'worklet';
    if (touchState.get()?.isActive) {
      onEnd();
    }
    touchState.set(null);
  }

  return useManualGesture({
    onTouchesDown: event => {
      'worklet';
      const added = event.changedTouches.map(({ id, x, y }) => ({ id, x, y }));
      const state = touchState.get();
      if (state) {
        touchState.set({ ...state, touches: [...state.touches, ...added] });
      } else if (added[0]) {
        touchState.set({ touches: added, origin: added[0], change: NO_CHANGE, isActive: false });
      }
    },
    onTouchesMove: event => {
      'worklet';
      const state = touchState.get();
      if (!state) {
        return;
      }
      const touches = state.touches.map(touch => {
        const { id, x, y } = event.allTouches.find(moved => moved.id === touch.id) ?? touch;
        return { id, x, y };
      });
      const change = addMovement(state.change, state.touches, touches);
      const [first, second] = touches;
      const distance = Math.hypot(change.translationX, change.translationY);
      const isActive = state.isActive || second !== undefined || distance > TAP_SLOP;
      touchState.set({ ...state, touches, change, isActive });
      if (isActive && !state.isActive) {
        GestureStateManager.activate(event.handlerTag);
        onStart(first && second ? getMidpoint(first, second) : state.origin, second !== undefined);
      }
      if (isActive) {
        onUpdate(change);
      }
    },
    onTouchesUp: event => {
      'worklet';
      const state = touchState.get();
      if (!state) {
        return;
      }
      const liftedIds = event.changedTouches.map(touch => touch.id);
      const touches = state.touches.filter(touch => !liftedIds.includes(touch.id));
      touchState.set({ ...state, touches });
      if (touches.length === 0) {
        if (!state.isActive) {
          onTap?.(state.origin);
        }
        finishGesture();
        GestureStateManager.deactivate(event.handlerTag);
      }
    },
    onTouchesCancel: finishGesture,
    onFinalize: finishGesture,
  });
}
