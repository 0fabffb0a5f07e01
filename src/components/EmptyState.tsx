import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon?: IconGlyph;
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; loading?: boolean; testID?: string };
  children?: ReactNode;
}

/** Fills its parent, which should scroll so that large text fits. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon glyph={icon} size={44} strokeWidth={1} />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="small" color={colors.hint} align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  iconCircle: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.tile,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 176 },
});
