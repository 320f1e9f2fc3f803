import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Columns, Row, Stack } from '@/components/ui/Stack';
import { Text, type TextProps } from '@/components/ui/Text';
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
          <View key={column.provider.id}>
            {isLargeText && (
              <Text aria-hidden variant="secondary">
                {column.provider.name}
              </Text>
            )}
            {children(column)}
          </View>
        ))}
      </Columns>
    </Stack>
  );
}

interface CellProps extends Pick<TextProps, 'variant' | 'color'> {
  provider: { name: string };
  text: string;
  detail?: string;
  /** Adds a tick or a dash. */
  isMet?: boolean;
}

/** A screen reader does not see the column, so the cell's label names the provider. */
export function ComparisonCell({ provider, text, detail, isMet, variant = 'bodyStrong', color }: CellProps) {
  return (
    <View accessible role="group" aria-label={`${provider.name}: ${detail ? `${text}, ${detail}` : text}`}>
      <Row gap="xs">
        {isMet !== undefined && (
          <Icon
            name={isMet ? 'check-circle' : 'minus-circle-outline'}
            size={size.smallIcon}
            color={isMet ? 'primary' : 'outline'}
          />
        )}
        <Text variant={variant} color={color} style={styles.text}>
          {text}
        </Text>
      </Row>
      {detail ? (
        <Text variant="secondary" color="onSurfaceVariant">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm }, text: { flex: 1 } });
