import { StyleSheet, View } from 'react-native';

import { radius, spacing, type TintName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  tint?: TintName;
}

/** A short status. It cannot be pressed; see `Chip` for a filter. */
export function Pill({ label, icon, tint = 'primary' }: Props) {
  const { tints } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: tints[tint].background }]}>
      {icon && <Icon name={icon} size={15} tint={tint} />}
      <Text variant="pill" tint={tint} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
