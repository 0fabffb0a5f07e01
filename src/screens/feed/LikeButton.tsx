import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsOwnAccount } from '../../hooks/useIsOwnAccount';
import { useLike } from '../../hooks/useToggles';
import type { DesignSummary } from '../../services/api/generatedApi';
import { motion } from '../../theme/motion';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatCount } from '../../translations/format';

const LIKE_ANIMATION_SCALE = 1.3;

interface LikeButtonProps {
  design: DesignSummary;
  variant: 'plain' | 'tonal';
  style?: StyleProp<ViewStyle>;
}

/** The owner cannot like a design, and sees only its count. */
export function LikeButton({ design, variant, style }: LikeButtonProps) {
  const { t } = useTranslation();
  const isOwner = useIsOwnAccount(design.ownerId);
  const { isActive, count, toggleValue } = useLike(design);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isPlain = variant === 'plain';
  const color = isPlain ? colors.textSecondary : colors.text;
  const countLabel = t('feed.like.count', { count });
  const buttonStyle = [styles.button, styles[variant], style];

  function toggleLike(): void {
    if (!isActive) {
      scale.set(
        withSequence(withTiming(LIKE_ANIMATION_SCALE, motion.toggle), withSpring(1, motion.spring)),
      );
    }
    toggleValue();
  }

  const content = (
    <>
      <Animated.View style={heartStyle}>
        <Icon
          glyph={Heart}
          size={isPlain ? 16 : 20}
          strokeWidth={isPlain ? 2 : 1.75}
          color={isActive ? colors.accent : color}
          fill={isActive ? colors.accent : 'none'}
        />
      </Animated.View>
      <Text variant={isPlain ? 'caption' : 'small'} weight="medium" color={color}>
        {formatCount(count)}
      </Text>
    </>
  );
  return isOwner ? (
    <View accessible role="img" aria-label={countLabel} style={buttonStyle}>
      {content}
    </View>
  ) : (
    <Touchable
      aria-label={t(isActive ? 'feed.like.remove' : 'feed.like.add', {
        title: design.title,
        countLabel,
      })}
      testID="design-button-like"
      onPress={toggleLike}
      style={buttonStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  plain: { justifyContent: 'flex-end', gap: spacing.xs, paddingLeft: spacing.sm },
  tonal: {
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
});
