import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { motion } from '../theme/motion';
import { colors, shadows, spacing } from '../theme/tokens';

interface SlidingThumbProps {
  index: number;
  segmentCount: number;
  borderRadius: number;
}

/** The white marker behind the selected one of several equally wide segments. */
export function SlidingThumb({ index, segmentCount, borderRadius }: SlidingThumbProps) {
  const widthPercent = 100 / segmentCount;
  const position = useDerivedValue(() => withSpring(index, motion.spring));
  const animatedStyle = useAnimatedStyle(() => ({ left: `${position.get() * widthPercent}%` }));
  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.thumb, { width: `${widthPercent}%`, borderRadius }, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', inset: spacing.xs, pointerEvents: 'none' },
  thumb: { height: '100%', backgroundColor: colors.screen, boxShadow: shadows.card },
});
