import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber, roundTo } from '../artwork/math';
import { colors, COMPACT_FONT_SCALE, radii, sizes } from '../theme/tokens';
import { Text } from './Text';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const TICK_HEIGHT = 12;
/** Within this many points of `origin`, the thumb snaps to it. */
const ORIGIN_SNAP_DISTANCE = 2.5;
/** A screen reader crosses the range in at most this many adjustments. */
const MAX_ADJUSTMENT_COUNT = 72;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** The value from which the filled part of the track starts. */
  origin?: number;
  /** All the changes of one drag have the same `dragKey`. */
  onChange: (value: number, dragKey: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function Slider(props: SliderProps) {
  const { label, value, valueText, min, max, step, origin = min, onChange, style } = props;
  const [sliderKey] = useState(nanoid);
  const [length, setLength] = useState(0);
  const drag = useSharedValue<{ value: number; grabOffset: number } | null>(null);
  const dragCount = useSharedValue(0);
  const pointsPerUnit = length / Math.max(max - min, step);
  const originX = (origin - min) * pointsPerUnit;
  const thumbX = useDerivedValue(
    () => (clampNumber(drag.get()?.value ?? value, min, max) - min) * pointsPerUnit,
  );

  function moveThumb(touchX: number): void {
    'worklet';
    const current = drag.get();
    if (!current || length === 0) {
      return;
    }
    const x = touchX - THUMB_SIZE / 2 - current.grabOffset;
    const steppedValue = roundTo(Math.round((min + x / pointsPerUnit) / step) * step, 4);
    const isAtOrigin = Math.abs(x - originX) <= ORIGIN_SNAP_DISTANCE;
    const nextValue = isAtOrigin ? origin : clampNumber(steppedValue, min, max);
    if (nextValue !== current.value) {
      drag.set({ ...current, value: nextValue });
      scheduleOnRN(onChange, nextValue, `${sliderKey}:${dragCount.get()}`);
    }
  }

  /** Runs after the drag's last `onChange`, so that the thumb does not return to an old value. */
  function releaseThumb(releasedDragCount: number): void {
    if (dragCount.get() === releasedDragCount) {
      drag.set(null);
    }
  }

  const panGesture = usePanGesture({
    minDistance: 0,
    onBegin: event => {
      'worklet';
      const offset = event.x - THUMB_SIZE / 2 - thumbX.get();
      const isOnThumb = Math.abs(offset) <= sizes.touchTarget / 2;
      dragCount.set(dragCount.get() + 1);
      drag.set({ value, grabOffset: isOnThumb ? offset : 0 });
      if (!isOnThumb) {
        moveThumb(event.x);
      }
    },
    onUpdate: event => {
      'worklet';
      moveThumb(event.x);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(releaseThumb, dragCount.get());
    },
  });

  function adjustValue(actionName: string): void {
    const amount = step * Math.ceil((max - min) / step / MAX_ADJUSTMENT_COUNT);
    const nextValue = value + (actionName === 'increment' ? amount : -amount);
    onChange(clampNumber(roundTo(nextValue, 4), min, max), nanoid());
  }

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbX.get() }] }));
  const fillStyle = useAnimatedStyle(() => ({
    left: (origin === min ? 0 : THUMB_SIZE / 2) + Math.min(originX, thumbX.get()),
    width: (origin === min ? THUMB_SIZE / 2 : 0) + Math.abs(thumbX.get() - originX),
  }));

  return (
    <View style={style}>
      <SliderCaption label={label} valueText={valueText} />
      <GestureDetector gesture={panGesture}>
        <View
          accessible
          // iOS gives the `slider` role no trait, so VoiceOver could not change the value.
          accessibilityRole="adjustable"
          aria-label={label}
          // Android accepts only integers here.
          aria-valuemin={Math.round(min / step)}
          aria-valuemax={Math.round(max / step)}
          aria-valuenow={Math.round(value / step)}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={event => adjustValue(event.nativeEvent.actionName)}
          onLayout={event => setLength(Math.max(0, event.nativeEvent.layout.width - THUMB_SIZE))}
          style={styles.target}
        >
          <View style={styles.track} />
          <Animated.View style={[styles.fill, fillStyle]} />
          {origin !== min && <View style={[styles.tick, { left: originX + THUMB_SIZE / 2 - 1 }]} />}
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </GestureDetector>
    </View>
  );
}

/** The visible label above a control that has its own accessible name. */
export function SliderCaption({ label, valueText }: { label: string; valueText?: string }) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View aria-hidden style={styles.caption}>
      <Text {...textProps} variant="caption" color={colors.textSecondary}>
        {label}
      </Text>
      <Text {...textProps} variant="caption" weight="semiBold">
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.chip },
  fill: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  tick: { position: 'absolute', width: 2, height: TICK_HEIGHT, backgroundColor: colors.text },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.full,
    backgroundColor: colors.screen,
  },
});
