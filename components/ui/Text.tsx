import { type TextProps as NativeTextProps, Text as NativeText } from 'react-native';

import { type ColorName, type TextVariant, type TintName, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses the foreground of a tint instead of `color`. */
  tint?: TintName;
  isCentered?: boolean;
}

// Large headings grow less than body text, as the system's own do, so that long German words still fit.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  headline: 1.5,
  section: 1.6,
  tab: 1.1,
};

export function Text({
  variant = 'body',
  color = 'onSurface',
  tint,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors, tints } = useTheme();
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: tint ? tints[tint].foreground : colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
