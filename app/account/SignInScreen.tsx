import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { PasswordField } from '@/components/sheets/PasswordField';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { LinkButton } from '@/components/ui/LinkButton';
import { Screen } from '@/components/ui/Screen';
import { useSignInForm } from '@/hooks/account/useAuthForms';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useSignInForm();

  return (
    <Screen
      title={t('account.signIn.title')}
      footer={
        <Button label={t('account.signIn.title')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Heading title={t('account.signIn.heading')} description={t('account.signIn.description')} />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('account.fields.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        kind="currentPassword"
        label={t('account.fields.password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <LinkButton
        icon="key-outline"
        label={t('account.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
