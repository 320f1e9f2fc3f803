import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createThemedStyles } from '@/hooks/useTheme';
import { useToastInset } from '@/hooks/useToastInset';

import { contentColumn } from './ScreenBody';

export function useFooterBottomPadding(): number {
  return useBottomInset(spacing.lg);
}

/** The sticky bar that holds the main action of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useFooterBottomPadding();
  const [height, setHeight] = useState(0);
  useToastInset(height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom }]}
    >
      <View style={[contentColumn, styles.actions]}>{children}</View>
    </View>
  );
}

/** The actions of `Footer` at the end of the scrolling content. */
export function InlineFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.actions, styles.inline]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inline: { marginTop: 'auto' },
  actions: { gap: spacing.sm },
}));
