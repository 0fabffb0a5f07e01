import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  filled: colors.textInverse,
  outline: colors.text,
  tonal: colors.text,
  text: colors.text,
  link: colors.link,
  destructive: colors.screen,
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  icon?: IconGlyph;
  loading?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  size = 'large',
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...props}
      disabled={disabled || loading}
      style={[styles.button, styles[size], styles[variant], loading && styles.loading, style]}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && <Icon glyph={icon} size={20} color={color} strokeWidth={1.75} />}
        <Text
          variant={size === 'large' ? 'body' : 'small'}
          weight="medium"
          align="center"
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {loading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingVertical: spacing.xs },
  large: { minHeight: sizes.button, borderRadius: radii.lg, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.md, paddingHorizontal: spacing.lg },
  filled: { backgroundColor: colors.text },
  outline: { borderWidth: 1.5, borderColor: colors.text },
  tonal: { backgroundColor: colors.tile },
  text: {},
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  destructive: { backgroundColor: colors.destructive },
  loading: { opacity: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
