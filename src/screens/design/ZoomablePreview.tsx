import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { SideName } from '../../artwork/types';
import type { DesignSummary } from '../../services/api/generatedApi';
import { motion } from '../../theme/motion';
import { SidePreview } from './SidePreview';
import { clampOffset, zoomAroundPoint } from './zoomTransform';

/** The scale at which the print area almost fills the screen's width. */
const CLOSE_UP_SCALE = 2.2;
const MAX_TAP_DISTANCE = 24;

interface ZoomablePreviewProps {
  design: DesignSummary;
  sideName: SideName;
}

export function ZoomablePreview({ design, sideName }: ZoomablePreviewProps) {
  const { t } = useTranslation();
  const { width, height } = useSafeAreaFrame();
  const viewport = useSharedValue({ width, height });
  const transform = useSharedValue({ scale: CLOSE_UP_SCALE, x: 0, y: 0 });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const current = transform.get();
      const focus = { x: focalX, y: focalY };
      transform.set(zoomAroundPoint(current, current.scale * scaleChange, focus, viewport.get()));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, viewport.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      const current = transform.get();
      const scale = current.scale > 1 ? 1 : CLOSE_UP_SCALE;
      const target = zoomAroundPoint(current, scale, { x, y }, viewport.get());
      transform.set(withTiming({ ...target }, motion.open));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  // The image is laid out at the close-up size, because phones decode it at its layout size.
  const previewStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / CLOSE_UP_SCALE }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t(`design.preview.${sideName}`, { title: design.title })}
        onLayout={event => viewport.set({ width, height: event.nativeEvent.layout.height })}
        style={styles.viewport}
      >
        <Animated.View style={[styles.preview, previewStyle]}>
          <SidePreview design={design} sideName={sideName} width={width * CLOSE_UP_SCALE} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  preview: { position: 'absolute', pointerEvents: 'none' },
});
