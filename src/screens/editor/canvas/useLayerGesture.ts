import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  transformFrame,
  type FrameChange,
  type TransformResult,
} from '../../../artwork/frameTransform';
import { getLayerFrame, sortLayers, type Frame } from '../../../artwork/geometry';
import {
  createHitTarget,
  findHitTarget,
  isPointInFrame,
  type HitTarget,
} from '../../../artwork/hitTest';
import type { Range } from '../../../artwork/limits';
import type { Point } from '../../../artwork/math';
import { getFactorRange } from '../../../artwork/resizeLayer';
import type { LiveLayer } from '../../../artwork/scene/liveLayer';
import type { Layer } from '../../../artwork/types';
import { useDeviceServices, type HapticKind } from '../../../services/device/deviceServices';
import { transformLayer } from '../../../store/editorLayerThunks';
import type { OpenDesign } from '../../../store/editorSelectors';
import { setSelectedLayer } from '../../../store/editorSlice';
import { useAppDispatch } from '../../../store/hooks';
import { sizes } from '../../../theme/tokens';
import { findTouchedCorner, getHandleChange, MIN_SELECTION_SIZE } from './handles';
import { useTouchGesture } from './useTouchGesture';
import { toAreaPoint, toCanvasFrame, type Viewport } from './viewport';

interface GestureTarget extends HitTarget {
  /** The layer's `fontSize` or `scale`. */
  size: number;
  factorRange: Range;
}

interface Grab {
  target: GestureTarget;
  origin: Point;
  /** The handle that the finger holds, if any. */
  corner: Point | null;
}

interface LayerGestureOptions {
  design: OpenDesign;
  viewport: Viewport;
  selectedLayer: Layer | undefined;
  canTransform: boolean;
  /** `point` is in print-area coordinates. */
  onTap: (layerId: string | null, point: Point) => void;
}

function toLiveLayer(layer: Layer): LiveLayer {
  const { id, x, y, rotation } = layer;
  return { id, x, y, rotation, size: layer.type === 'text' ? layer.fontSize : layer.scale };
}

function createGestureTarget(layer: Layer): GestureTarget {
  const { size } = toLiveLayer(layer);
  return { ...createHitTarget(layer), size, factorRange: getFactorRange(layer) };
}

function getHaptic(previous: TransformResult | null, next: TransformResult): HapticKind | null {
  'worklet';
  if (next.rejection && !previous?.rejection) {
    return 'warning';
  }
  const hasSnapped =
    (next.isSnappedX && !previous?.isSnappedX) ||
    (next.isSnappedY && !previous?.isSnappedY) ||
    (next.isAngleSnapped && !previous?.isAngleSnapped);
  return previous && hasSnapped ? 'selection' : null;
}

/** Converts the fingers' `change`, in canvas points, to the change of the grabbed layer. */
function getLayerChange(grab: Grab, change: FrameChange, viewport: Viewport): FrameChange {
  'worklet';
  const { translationX, translationY } = change;
  if (grab.corner) {
    const center = toCanvasFrame(grab.target.frame, viewport, 0);
    const finger = { x: grab.origin.x + translationX, y: grab.origin.y + translationY };
    return getHandleChange(grab.corner, center, grab.origin, finger);
  }
  const { scale } = viewport;
  return { ...change, translationX: translationX / scale, translationY: translationY / scale };
}

/** Moves, resizes and rotates layers through shared values, and dispatches when a gesture ends. */
export function useLayerGesture(options: LayerGestureOptions) {
  const { design, viewport, selectedLayer, canTransform, onTap } = options;
  const { area, side } = design;
  const dispatch = useAppDispatch();
  const services = useDeviceServices();
  const targets = useMemo(() => sortLayers(side.layers).reverse().map(createGestureTarget), [side]);
  const selectedTarget = targets.find(target => target.layerId === selectedLayer?.id);
  const minTargetSize = sizes.touchTarget / viewport.scale;

  const grab = useSharedValue<Grab | null>(null);
  const transform = useSharedValue<TransformResult | null>(null);
  const selectionFrame = useSharedValue<Frame | null>(null);
  const liveLayer = useSharedValue<LiveLayer | null>(null);

  // The shared values follow the document, also after a gesture that left it unchanged.
  const [gestureCount, setGestureCount] = useState(0);
  useEffect(() => {
    selectionFrame.set(selectedLayer ? getLayerFrame(selectedLayer) : null);
    const isLive = selectedLayer && selectedLayer.id === liveLayer.get()?.id;
    liveLayer.set(isLive ? toLiveLayer(selectedLayer) : null);
  }, [selectedLayer, gestureCount, selectionFrame, liveLayer]);

  const playHaptic = (kind: HapticKind) => services.playHaptic(kind);

  function commitTransform(layerId: string, { x, y, rotation }: Frame, factor: number): void {
    dispatch(setSelectedLayer(layerId));
    dispatch(transformLayer(layerId, { x, y, rotation, factor }));
    setGestureCount(count => count + 1);
  }

  function findGrab(origin: Point, isMultiTouch: boolean): Grab | null {
    'worklet';
    const point = toAreaPoint(origin, viewport);
    if (selectedTarget) {
      const frame = toCanvasFrame(selectedTarget.frame, viewport, MIN_SELECTION_SIZE);
      const corner = isMultiTouch ? null : findTouchedCorner(frame, origin);
      if (corner || isMultiTouch || isPointInFrame(point, selectedTarget.frame, minTargetSize)) {
        return { target: selectedTarget, origin, corner };
      }
    }
    const target = findHitTarget(targets, point, minTargetSize);
    return target ? { target, origin, corner: null } : null;
  }

  const gesture = useTouchGesture({
    onStart: (origin, isMultiTouch) => {
      'worklet';
      grab.set(canTransform ? findGrab(origin, isMultiTouch) : null);
    },
    onUpdate: touchChange => {
      'worklet';
      const currentGrab = grab.get();
      if (!currentGrab) {
        return;
      }
      const { layerId, frame: start, size, factorRange } = currentGrab.target;
      const change = getLayerChange(currentGrab, touchChange, viewport);
      const previous = transform.get()?.frame ?? start;
      const result = transformFrame({ start, previous, change, factorRange, area });
      const haptic = getHaptic(transform.get(), result);
      if (haptic) {
        scheduleOnRN(playHaptic, haptic);
      }
      const { x, y, rotation, width } = result.frame;
      transform.set(result);
      selectionFrame.set(result.frame);
      liveLayer.set({ id: layerId, x, y, rotation, size: (size * width) / start.width });
    },
    onEnd: () => {
      'worklet';
      const target = grab.get()?.target;
      const frame = transform.get()?.frame;
      if (target && frame) {
        scheduleOnRN(commitTransform, target.layerId, frame, frame.width / target.frame.width);
      }
      transform.set(null);
    },
    onTap: canvasPoint => {
      'worklet';
      const point = toAreaPoint(canvasPoint, viewport);
      scheduleOnRN(onTap, findHitTarget(targets, point, minTargetSize)?.layerId ?? null, point);
    },
  });

  return { gesture, transform, selectionFrame, liveLayer };
}
