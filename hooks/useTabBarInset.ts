import { size, spacing } from '@/constants/theme';

import { useBottomInset } from './useBottomInset';

/** The distance between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return useBottomInset(size.tabBarMargin);
}

/** The space that content leaves free at the bottom of a tab, so that the tab bar does not cover it. */
export function useTabBarInset(): number {
  return useTabBarOffset() + size.tabBar + spacing.md;
}
