import { Children, isValidElement } from 'react';
import { type TextProps as NativeTextProps, Text as NativeText, useWindowDimensions } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  type TintName,
  typography,
} from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { hyphenateText } from '@/lib/format/hyphenation';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses the foreground of a tint instead of `color`. */
  tint?: TintName;
  isCentered?: boolean;
}

// Headings grow less than body text, as the system's own do, and stay larger than a row's title.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  headline: 1.65,
  section: 1.8,
};

// The gutters, a card's padding and a control beside the text.
const RESERVED_WIDTH = 140;
const LETTER_WIDTH_IN_EM = 0.55;

/** iOS breaks a word that is wider than its line at any letter, so words that may not fit get soft hyphens. */
export function Text({
  variant = 'body',
  color = 'onSurface',
  tint,
  isCentered,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  style,
  children,
  ...props
}: TextProps) {
  const { colors, tints } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = typography[variant].fontSize * Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
  const maxWordLength = Math.floor((width - RESERVED_WIDTH) / (fontSize * LETTER_WIDTH_IN_EM));

  // Soft hyphens would be copied with selected text, and screen readers pause at them.
  const parts = Children.toArray(children);
  const content = parts.map((part) =>
    typeof part === 'string' && !props.selectable ? hyphenateText(part, maxWordLength) : part,
  );
  const isHyphenated = content.some((part, index) => part !== parts[index]);
  const spokenText = isHyphenated && !parts.some(isValidElement) ? parts.join('') : undefined;

  return (
    <NativeText
      aria-label={spokenText}
      aria-level={props.role === 'heading' ? 2 : undefined}
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        typography[variant],
        { color: tint ? tints[tint].foreground : colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    >
      {content}
    </NativeText>
  );
}
