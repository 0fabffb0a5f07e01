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
import { selectEditRejection, setEditRejection } from '../../../store/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import type { Viewport } from './viewport';

const REJECTION_DURATION_MS = 2400;
const LABEL_OFFSET = 32;
const MESSAGES = ['centered', 'straight', 'atEdge', 'tooLarge'] as const;

type Message = (typeof MESSAGES)[number];

interface GestureFeedbackProps {
  transform: SharedValue<TransformResult | null>;
  viewport: Viewport;
}

/** The label above the print area that names a snap, or a resize or rotation that was rejected. */
export function GestureFeedback({ transform, viewport }: GestureFeedbackProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editRejection = useAppSelector(selectEditRejection);

  useEffect(() => {
    if (editRejection) {
      AccessibilityInfo.announceForAccessibility(t(`editor.canvas.${editRejection}`));
      const timer = setTimeout(() => dispatch(setEditRejection(null)), REJECTION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, editRejection, t]);

  const visibleMessage = useDerivedValue((): Message | null => {
    const result = transform.get();
    const rejection = result ? result.rejection : editRejection;
    if (rejection) {
      return rejection;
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
  const isRejection = message === 'atEdge' || message === 'tooLarge';
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibleMessage.get() === message ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      testID={`editor-feedback-${message}`}
      style={[styles.label, isRejection && styles.rejected, { top }, animatedStyle]}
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
