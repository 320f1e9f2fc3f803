import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Two fields with picker buttons side by side, or one above the other where they would not fit. */
export function DateTimeColumns({ children }: { children: [ReactElement, ReactElement] }) {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <Stack gap="lg">{children}</Stack>;
  return (
    <View style={styles.columns}>
      <View style={styles.firstColumn}>{children[0]}</View>
      <View style={styles.secondColumn}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.lg },
  // The first is wider, for the placeholder of an empty date.
  firstColumn: { flexGrow: 1, flexBasis: 180 },
  secondColumn: { flexGrow: 1, flexBasis: 160 },
});
