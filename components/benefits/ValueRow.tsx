import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface Props {
  label: string;
  value: string;
  leading?: ReactNode;
}

/** One line of a small table: a label at the left and its figure at the right. */
export function ValueRow({ label, value, leading }: Props) {
  return (
    <Row accessible isWrapping>
      {leading}
      <Text style={styles.label}>{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
