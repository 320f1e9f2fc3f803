import { type ReactNode, type Ref, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, type TextStyle, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { MAX_FONT_SCALE, radius, size, spacing, typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { InputFocusContext } from './FieldContainer';

// Figtree's own line height, which an input uses.
const LINE_HEIGHT = typography.reading.fontSize * 1.2;

/** A longer text scrolls inside the input, so that the caret stays visible above the keyboard. */
function getMultilineStyle(fontScale: number): TextStyle {
  const lineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const fitLines = (height: number) => Math.round(height / lineHeight) * lineHeight + 2 * spacing.md;
  return {
    minHeight: fitLines(size.button * 2),
    maxHeight: fitLines(size.button * 3),
    textAlignVertical: 'top',
  };
}

export interface InputBoxProps extends TextInputProps {
  /** Names the input for screen readers. */
  label: string;
  icon?: IconName;
  /** A button or a unit at the right edge. */
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input without a visible label, as for a search. In a form, use `TextField`. */
export function InputBox({ label, icon, trailing, hasError, onFocus, onBlur, ...inputProps }: InputBoxProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const reportFocus = use(InputFocusContext);
  const hasNextKey = inputProps.returnKeyType === 'next';

  function updateFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    reportFocus(hasFocus);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color="onSurfaceVariant" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        // The number pads of iOS have no return key. This adds a button above them.
        inputAccessoryViewButtonLabel={t(hasNextKey ? 'common.next' : 'common.done')}
        // Keeps the keyboard open while the focus moves on.
        submitBehavior={hasNextKey ? 'submit' : undefined}
        onFocus={(event) => {
          updateFocus(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          updateFocus(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && getMultilineStyle(fontScale)]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: typography.reading.fontFamily,
    fontSize: typography.reading.fontSize,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
