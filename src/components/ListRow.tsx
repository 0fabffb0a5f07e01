import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  description?: string;
  icon?: IconGlyph;
  destructive?: boolean;
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  destructive,
  trailing = <Icon glyph={ChevronRight} size={20} color={colors.hint} />,
  style,
  ...props
}: ListRowProps) {
  const color = destructive ? colors.error : colors.text;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      {...props}
      style={[styles.row, style]}
    >
      {icon && <Icon glyph={icon} color={color} />}
      <View style={styles.text}>
        <Text weight="medium" color={color}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color={colors.hint}>
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
