import { useEffect, useMemo } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  flipCrop,
  getCropCenter,
  moveCrop,
  moveCropCorner,
  requiresSquareCrop,
  scaleCrop,
} from '../../../artwork/crop';
import type { Frame } from '../../../artwork/geometry';
import type { Point } from '../../../artwork/math';
import type { Crop, ImageLayer, Rectangle } from '../../../services/api/generatedApi';
import { changeLayer } from '../../../store/editorLayerThunks';
import { useAppDispatch } from '../../../store/hooks';
import { findTouchedCorner } from './handles';
import { useTouchGesture } from './useTouchGesture';

/** Moves and resizes the crop of a photo that is shown, with its flips, in `box` on the canvas. */
export function useCropGesture(layer: ImageLayer, box: Rectangle) {
  const dispatch = useAppDispatch();
  const crop = useMemo(() => flipCrop(layer.crop, layer), [layer]);
  const isAspectLocked = requiresSquareCrop(layer.shape);
  const liveCrop = useSharedValue(crop);
  const grabbedCorner = useSharedValue<Point | null>(null);
  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const frame = useDerivedValue((): Frame => {
    const center = getCropCenter(liveCrop.get());
    return {
      x: box.x + center.x * box.w,
      y: box.y + center.y * box.h,
      width: liveCrop.get().w * box.w,
      height: liveCrop.get().h * box.h,
      rotation: 0,
    };
  });

  function commitCrop(shownCrop: Crop): void {
    dispatch(changeLayer(layer.id, { crop: flipCrop(shownCrop, layer) }));
  }

  const gesture = useTouchGesture({
    onStart: (origin, isMultiTouch) => {
      'worklet';
      grabbedCorner.set(isMultiTouch ? null : findTouchedCorner(frame.get(), origin));
    },
    onUpdate: ({ translationX, translationY, factor }) => {
      'worklet';
      const corner = grabbedCorner.get();
      const offset = { x: translationX / box.w, y: translationY / box.h };
      liveCrop.set(
        corner
          ? moveCropCorner(crop, corner, offset, isAspectLocked)
          : moveCrop(scaleCrop(crop, factor), offset),
      );
    },
    onEnd: () => {
      'worklet';
      scheduleOnRN(commitCrop, liveCrop.get());
    },
  });

  return { gesture, crop, frame, commitCrop };
}
