import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { type ColorName, size as sizes, type TintName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the foreground of a tint instead of `color`. */
  tint?: TintName;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = sizes.icon, color = 'onSurface', tint }: Props) {
  const { colors, tints } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ? tints[tint].foreground : colors[color]}
    />
  );
}
