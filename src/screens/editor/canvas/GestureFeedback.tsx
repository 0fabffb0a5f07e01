import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { TransformResult } from '../../../artwork/frameTransform';
import { selectIsEditRejected, setEditRejected } from '../../../store/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import type { Viewport } from './viewport';

const REJECTION_DURATION_MS = 1600;
const LABEL_OFFSET = 32;
const MESSAGES = ['centered', 'straight', 'rejected'] as const;

type Message = (typeof MESSAGES)[number];

interface GestureFeedbackProps {
  transform: SharedValue<TransformResult | null>;
  viewport: Viewport;
}

/** The label above the print area that names a snap, or a resize or rotation that was rejected. */
export function GestureFeedback({ transform, viewport }: GestureFeedbackProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEditRejected = useAppSelector(selectIsEditRejected);

  useEffect(() => {
    if (isEditRejected) {
      AccessibilityInfo.announceForAccessibility(t('editor.canvas.rejected'));
      const timer = setTimeout(() => dispatch(setEditRejected(false)), REJECTION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, isEditRejected, t]);

  const visibleMessage = useDerivedValue((): Message | null => {
    const result = transform.get();
    if (isEditRejected || result?.isRejected) {
      return 'rejected';
    }
    if (result?.isSnappedX || result?.isSnappedY) {
      return 'centered';
    }
    return result?.isAngleSnapped ? 'straight' : null;
  });

  const top = Math.max(spacing.xs, viewport.y - LABEL_OFFSET);
  return MESSAGES.map(message => (
    <FeedbackLabel key={message} message={message} visibleMessage={visibleMessage} top={top} />
  ));
}

interface FeedbackLabelProps {
  message: Message;
  visibleMessage: DerivedValue<Message | null>;
  top: number;
}

function FeedbackLabel({ message, visibleMessage, top }: FeedbackLabelProps) {
  const { t } = useTranslation();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibleMessage.get() === message ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      testID={`editor-feedback-${message}`}
      style={[styles.label, message === 'rejected' && styles.rejected, { top }, animatedStyle]}
    >
      <CompactText weight="semiBold" color={colors.screen}>
        {t(`editor.canvas.${message}`)}
      </CompactText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  rejected: { backgroundColor: colors.destructive },
});
