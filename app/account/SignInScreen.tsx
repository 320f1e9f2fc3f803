import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { useSignInForm } from '@/hooks/account/useAuthForms';

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useSignInForm();
  const email = useWatch({ control: form.control, name: 'email' });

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
      <CurrentPasswordField
        control={form.control}
        name="password"
        email={email}
        label={t('account.fields.password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
