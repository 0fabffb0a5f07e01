import { StyleSheet, View, type ViewProps } from 'react-native';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { colors, spacing } from '../theme/tokens';

/** The fixed bar that holds a screen's main action. */
export function Footer({ style, ...props }: ViewProps) {
  const paddingBottom = useBottomPadding();
  return <View {...props} style={[styles.footer, { paddingBottom }, style]} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.track,
    backgroundColor: colors.screen,
  },
});
