import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

/** Every panel has this height, so that the canvas stays still between them. */
export const PANEL_HEIGHT = 195;

export const panelStyles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-evenly' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  cell: { flex: 1 },
  inset: { marginHorizontal: spacing.md },
  buttonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
