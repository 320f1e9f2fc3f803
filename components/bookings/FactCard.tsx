import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export interface Fact {
  label: string;
  value: string;
}

/** Labelled values, one under the other. */
export function FactCard({ facts }: { facts: readonly Fact[] }) {
  return (
    <Card isCompact>
      <List>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={styles.fact}>
            <Text variant="secondary" color="onSurfaceVariant">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </View>
        ))}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({ fact: { paddingVertical: spacing.sm } });
