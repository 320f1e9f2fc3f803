import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/useTheme';

import { EmptyState } from './EmptyState';
import { contentColumn } from './ScreenBody';

/** An `EmptyState` that replaces the whole app, and so needs no navigator. */
export function FullScreenState(props: ComponentProps<typeof EmptyState>) {
  const styles = useStyles();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[contentColumn, styles.content, { paddingTop, paddingBottom }]}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
