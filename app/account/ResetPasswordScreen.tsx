import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { MailCodeField } from '@/components/account/MailCodeField';
import { PasswordField } from '@/components/sheets/PasswordField';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { StepScreen } from '@/components/ui/StepScreen';
import { useNewPasswordForm, useRequestResetCode, useResetRequestForm } from '@/hooks/account/useAuthForms';
import { usePendingReset } from '@/hooks/account/usePendingReset';
import { MIN_PASSWORD_LENGTH } from '@/lib/input/schemas';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { pendingEmail, savePendingEmail, clearPendingEmail } = usePendingReset();
  if (pendingEmail) return <NewPasswordStep email={pendingEmail} onBack={clearPendingEmail} />;
  return <EmailStep initialEmail={route.params?.email ?? ''} onSent={savePendingEmail} />;
}

function EmailStep({ initialEmail, onSent }: { initialEmail: string; onSent: (email: string) => unknown }) {
  const { t } = useTranslation();
  const form = useResetRequestForm(initialEmail, onSent);
  return (
    <StepScreen
      title={t('account.reset.title')}
      stepIndex={0}
      stepCount={2}
      footer={
        <Button label={t('account.reset.sendCode')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Heading title={t('account.reset.heading')} description={t('account.reset.description')} />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('account.fields.email')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Note text={t('account.reset.unverifiedNote')} />
    </StepScreen>
  );
}

function NewPasswordStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const form = useNewPasswordForm(email);
  const requestResetCode = useRequestResetCode();
  return (
    <StepScreen
      title={t('account.reset.title')}
      stepIndex={1}
      stepCount={2}
      onBack={onBack}
      footer={
        <Button label={t('account.reset.savePassword')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      <Heading
        title={t('account.reset.codeHeading')}
        description={t('account.reset.codeDescription', { email })}
      />
      <MailCodeField control={form.control} name="code" onResend={() => requestResetCode(email)} />
      <PasswordField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('account.fields.newPassword')}
        hint={t('account.fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </StepScreen>
  );
}
