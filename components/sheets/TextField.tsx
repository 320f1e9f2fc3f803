import { useRef } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';

import { type FieldBinding, FieldFrame, type FieldTexts } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

/** The keyboard and autofill settings for each kind of value. */
const INPUT_KINDS = {
  text: {},
  multiline: { multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  postcode: { inputMode: 'numeric', autoComplete: 'postal-code' },
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
  identifier: { ...VERBATIM, autoCapitalize: 'characters' },
  mailCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  currentPassword: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export type InputKind = keyof typeof INPUT_KINDS;

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, FieldTexts, Omit<InputBoxProps, 'value' | 'onChangeText' | 'ref'> {
  kind?: InputKind;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  kind = 'text',
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  return (
    <FieldFrame
      ref={ref}
      inputRef={inputRef}
      label={label}
      hint={hint}
      isOptional={isOptional}
      errorCode={error?.message}
    >
      <InputBox
        ref={inputRef}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={error !== undefined}
        {...INPUT_KINDS[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
