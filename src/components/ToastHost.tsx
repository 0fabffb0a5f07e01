import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dismissToast, selectToast, type Toast } from '../store/toastSlice';
import { motion } from '../theme/motion';
import { colors, radii, shadows, sizes, spacing } from '../theme/tokens';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const STRIPE_COLORS = {
  success: colors.switchOn,
  error: colors.destructive,
  information: colors.chip,
};

export function ToastHost() {
  const toast = useAppSelector(selectToast);
  const top = useSafeAreaInsets().top + sizes.header;
  return (
    <View style={[styles.host, { top }]}>
      {toast && <ToastCard key={toast.id} toast={toast} />}
    </View>
  );
}

function ToastCard({ toast }: { toast: Toast }) {
  const dispatch = useAppDispatch();
  const progress = useSharedValue(0);
  useAnnouncement(toast.message);

  useEffect(() => {
    progress.set(withTiming(1, motion.open));
    const timers = [
      setTimeout(() => progress.set(withTiming(0, motion.close)), TOAST_DURATION_MS),
      setTimeout(() => dispatch(dismissToast()), TOAST_DURATION_MS + motion.close.duration),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [dispatch, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.md }],
  }));
  return (
    <Animated.View role="alert" style={[styles.card, animatedStyle]}>
      <View style={[styles.stripe, { backgroundColor: STRIPE_COLORS[toast.tone] }]} />
      <Text variant="small" color={colors.screen} style={styles.message}>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  stripe: { width: 4 },
  message: { flex: 1, padding: spacing.md },
});
