import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

/** Returns the padding that keeps content clear of the home indicator and the screen's edge. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}
