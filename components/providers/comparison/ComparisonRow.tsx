import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Columns, Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { size, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ComparisonColumn } from '@/lib/providers/comparison';

interface Props<Column> {
  label: string;
  columns: readonly Column[];
  children: (column: Column) => ReactNode;
}

/** One criterion with a cell per provider. Stacked cells repeat the provider's name. */
export function ComparisonRow<Column extends ComparisonColumn>({ label, columns, children }: Props<Column>) {
  const isLargeText = useIsLargeText();
  return (
    <Stack role="group" aria-label={label} gap="xs" style={styles.row}>
      <Text variant={isLargeText ? 'secondaryStrong' : 'secondary'} color="onSurfaceVariant">
        {label}
      </Text>
      <Columns gap="md">
        {columns.map((column) => (
          <View key={column.provider.id} role="group" aria-label={column.provider.name}>
            {isLargeText && <Text variant="secondary">{column.provider.name}</Text>}
            {children(column)}
          </View>
        ))}
      </Columns>
    </Stack>
  );
}

export function FactCell({ text, isMet }: { text: string; isMet: boolean }) {
  return (
    <Row gap="xs">
      <Icon
        name={isMet ? 'check-circle' : 'minus-circle-outline'}
        size={size.smallIcon}
        color={isMet ? 'primary' : 'outline'}
      />
      <Text variant="bodyStrong" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm }, text: { flex: 1 } });
