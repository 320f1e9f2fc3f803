import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface Props {
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  gap?: keyof typeof spacing;
  children: ReactNode;
}

export function Section({ title, description, action, gap = 'xs', children }: Props) {
  return (
    <View style={[styles.section, { gap: spacing[gap] }]}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <LinkButton {...action} isAlignedRight />
          </View>
        )}
      </View>
      {description ? <Text color="onSurfaceVariant">{description}</Text> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  // The touch target is taller than the heading and must not push the content down.
  action: { marginVertical: -spacing.sm },
});
