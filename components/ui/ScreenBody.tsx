import type { ReactNode } from 'react';
import { RefreshControl, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { size, spacing } from '@/constants/theme';
import { useRefresh } from '@/hooks/useRefresh';
import { useTheme } from '@/hooks/useTheme';

import { FieldScrollView } from './FieldScrollView';

export interface ScreenBodyProps {
  children: ReactNode;
  /** Set to false when the content is a virtualized list that scrolls by itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh, which refetches the queries in use. */
  isRefreshable?: boolean;
}

export function ScreenBody({
  children,
  isScrollable = true,
  isRefreshable = false,
  bottomPadding,
}: ScreenBodyProps & { bottomPadding: number }) {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();

  if (!isScrollable) return <View style={[contentColumn, styles.content, styles.fill]}>{children}</View>;
  return (
    <FieldScrollView
      style={styles.fill}
      contentContainerStyle={[contentColumn, styles.content, { paddingBottom: bottomPadding }]}
      refreshControl={
        isRefreshable ? (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        ) : undefined
      }
    >
      {children}
    </FieldScrollView>
  );
}

/** Centres content between the gutters and limits its width on tablets. */
export const contentColumn: StyleProp<ViewStyle> = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: size.maxContentWidth,
  paddingHorizontal: spacing.gutter,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
});
