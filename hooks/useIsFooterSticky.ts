import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

const MIN_STICKY_HEIGHT = 400;

/** False when the text is so large for the window that a header, a footer and the keyboard would fill it. */
export function useIsFooterSticky(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.min(fontScale, MAX_FONT_SCALE) >= MIN_STICKY_HEIGHT;
}
