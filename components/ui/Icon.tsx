import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { type ColorName, size as sizes, type TintName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

// The most that still fits the badges and round buttons, whose size is fixed.
const MAX_FONT_SCALE = 1.3;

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
      allowFontScaling
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      name={name}
      size={size}
      color={tint ? tints[tint].foreground : colors[color]}
    />
  );
}
