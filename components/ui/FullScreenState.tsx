import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { EmptyState } from './EmptyState';
import { contentColumn } from './ScreenBody';

/** An `EmptyState` that replaces the whole app, and so needs no navigator. */
export function FullScreenState(props: ComponentProps<typeof EmptyState>) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={[contentColumn, styles.content]}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
