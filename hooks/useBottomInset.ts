import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** The distance that controls keep from the bottom of the window, at least `minimumInset`. */
export function useBottomInset(minimumInset: number): number {
  // The inset of iOS includes a margin, and Android's ends exactly at its three navigation buttons.
  const margin = Platform.OS === 'android' ? spacing.sm : 0;
  return Math.max(useSafeAreaInsets().bottom + margin, minimumInset);
}
