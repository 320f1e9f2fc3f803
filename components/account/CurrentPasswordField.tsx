import { useNavigation } from '@react-navigation/native';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PasswordField } from '@/components/sheets/PasswordField';
import type { TextFieldProps } from '@/components/sheets/TextField';
import { LinkButton } from '@/components/ui/LinkButton';

interface Props<Values extends FieldValues, Output> extends TextFieldProps<Values, Output> {
  /** The address to suggest for the reset when no user is signed in. */
  email?: string;
  onOpenReset?: () => void;
}

/** Asks for the account's password, and offers its reset. */
export function CurrentPasswordField<Values extends FieldValues, Output>({
  email,
  onOpenReset,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });

  function openReset() {
    // The refused password and its error must not be there on returning.
    field.onChange('');
    onOpenReset?.();
    navigation.navigate('ResetPassword', { email });
  }

  return (
    <View>
      <PasswordField {...fieldProps} kind="currentPassword" />
      <LinkButton icon="key-outline" label={t('account.signIn.forgotPassword')} onPress={openReset} />
    </View>
  );
}
