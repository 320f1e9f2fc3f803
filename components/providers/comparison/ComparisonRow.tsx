import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Columns, Row, Stack } from '@/components/ui/Stack';
import { Text, type TextProps } from '@/components/ui/Text';
import { size, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { hyphenateText } from '@/lib/format/hyphenation';
import type { ComparisonColumn } from '@/lib/providers/comparison';

const MAX_COLUMN_WORD_LENGTH = 12;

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

/** `Text` hyphenates for a whole row, and a column is half as wide. */
export function ColumnText({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text aria-label={children} {...props}>
      {hyphenateText(children, MAX_COLUMN_WORD_LENGTH)}
    </Text>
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
        <ColumnText variant={variant} color={color} style={styles.text}>
          {text}
        </ColumnText>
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
