import { useEffect, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { motion } from '../theme/motion';
import { colors, radii } from '../theme/tokens';

/** A loading placeholder. `style` gives it the size and radius of the content that it precedes. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const gradientId = useId();
  const offsetPercent = useSharedValue(-100);
  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, motion.skeleton), -1));
  }, [offsetPercent]);
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));
  return (
    <View aria-hidden style={[styles.skeleton, style]}>
      <Animated.View style={[StyleSheet.absoluteFill, bandStyle]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.tile} stopOpacity={0} />
              <Stop offset={0.5} stopColor={colors.tile} stopOpacity={0.8} />
              <Stop offset={1} stopColor={colors.tile} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.chip,
    // A press is lost if its target unmounts before the release.
    pointerEvents: 'none',
  },
});
