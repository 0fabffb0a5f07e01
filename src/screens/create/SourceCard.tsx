import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

export interface SourceCardProps extends Pick<TouchableProps, 'testID'> {
  icon: IconGlyph;
  label: string;
  description: string;
  loading?: boolean;
  onPress: () => void;
}

export function SourceCard({ icon, label, description, loading, ...props }: SourceCardProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      accessibilityHint={description}
      disabled={loading}
      {...props}
      style={styles.card}
    >
      <View style={styles.iconCircle}>
        {loading ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon glyph={icon} size={22} />
        )}
      </View>
      <View style={styles.text}>
        <Text variant="small" weight="semiBold">
          {label}
        </Text>
        <Text variant="caption" color={colors.hint}>
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md - 1,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
    opacity: 1,
  },
  iconCircle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  text: { flexShrink: 1 },
});
