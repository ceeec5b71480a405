import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../styles/tokens';

/** Returns the style that keeps the end of a stack screen above the home bar. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
}
