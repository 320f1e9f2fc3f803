import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { contentColumn } from './ScreenBody';

export function useFooterBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The sticky bar that holds the main action of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useFooterBottomPadding();
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={[contentColumn, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.sm },
}));
