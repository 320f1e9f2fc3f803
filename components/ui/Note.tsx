import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A quiet remark, such as a legal source or a word on data protection. */
export function Note({ text, icon = 'information-outline' }: { text: string; icon?: IconName }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.note}>
      {!isLargeText && <Icon name={icon} size={20} color="onSurfaceVariant" />}
      <Text variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
