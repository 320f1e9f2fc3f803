import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
}

/** Lays out its children from top to bottom. */
export function Stack({ gap = 'md', style, ...props }: StackProps) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

/** Lays out its children from left to right, centred vertically. */
export function Row({ gap = 'sm', isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }) {
  return (
    <View style={[styles.row, isWrapping && styles.wrapping, { gap: spacing[gap] }, style]} {...props} />
  );
}

/** Gives its children equal widths side by side, and stacks them when the text is large. */
export function Columns({ gap = 'sm', children }: { gap?: StackProps['gap']; children: ReactNode }) {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <Stack gap={gap}>{children}</Stack>;
  return (
    <View style={[styles.columns, { gap: spacing[gap] }]}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
