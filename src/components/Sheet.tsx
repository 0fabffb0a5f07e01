import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { motion } from '../theme/motion';
import { colors, radii, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 700;

interface SheetProps extends OverlayProps {
  title: string;
  /** Takes the available height, for a list, instead of the content's height. */
  fullHeight?: boolean;
}

export function Sheet(props: SheetProps) {
  const progress = useSharedValue(0);
  return (
    <Overlay visible={props.visible} onClose={props.onClose} progress={progress}>
      <SheetPanel {...props} progress={progress} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  fullHeight,
  onClose,
  progress,
  children,
}: SheetProps & { progress: SharedValue<number> }) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  const paddingBottom = useBottomPadding();
  const height = useSharedValue(useSafeAreaFrame().height);
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withSpring(0, motion.spring));
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height.get() + dragOffset.get() }],
  }));
  return (
    <View style={[styles.container, { paddingTop }]}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onLayout={event => height.set(event.nativeEvent.layout.height)}
        style={[styles.panel, fullHeight && styles.fullHeight, { paddingBottom }, animatedStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} variant="plain" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.screen,
  },
  fullHeight: { flex: 1 },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.chip,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
});
