import { StyleSheet, View } from 'react-native';

import { radius, size as sizes, type TintName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

export interface Badge {
  icon: IconName;
  tint: TintName;
}

interface Props {
  icon: IconName;
  tint?: TintName;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({ icon, tint = 'primary', size = sizes.badge, isRound = false }: Props) {
  const { tints } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? radius.round : radius.control };
  return (
    <View style={[styles.badge, shape, { backgroundColor: tints[tint].background }]}>
      <Icon name={icon} tint={tint} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
