import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Fields side by side. Their widths follow the text size, so large text stacks them. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <View style={fieldRowStyles.row}>{children}</View>;
}

export const fieldRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  wide: { flexGrow: 8, flexShrink: 1, flexBasis: 160 * PixelRatio.getFontScale() },
  narrow: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * PixelRatio.getFontScale() },
});
