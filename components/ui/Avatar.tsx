import { Avatar as PaperAvatar } from 'react-native-paper';

import { size as sizes, type TintName, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  name: string;
  tint?: TintName;
  size?: number;
}

export function Avatar({ name, tint = 'primary', size = sizes.badge }: Props) {
  const { foreground, background } = useTheme().tints[tint];
  const [initial = ''] = name.trim();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initial.toUpperCase()}
      size={size}
      color={foreground}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: background }}
      labelStyle={{ fontFamily: typography.button.fontFamily, fontSize: typography.button.fontSize }}
    />
  );
}
