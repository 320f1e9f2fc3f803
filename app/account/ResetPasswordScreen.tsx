import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { MailCodeField } from '@/components/account/MailCodeField';
import { VerificationNotice } from '@/components/account/VerificationNotice';
import { PasswordField } from '@/components/sheets/PasswordField';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Note } from '@/components/ui/Note';
import { StepScreen } from '@/components/ui/StepScreen';
import { useNewPasswordForm, useRequestResetCode, useResetRequestForm } from '@/hooks/account/useAuthForms';
import { useMe } from '@/hooks/account/useMe';
import { usePendingReset } from '@/hooks/account/usePendingReset';
import { useToast } from '@/hooks/useToast';
import { MIN_PASSWORD_LENGTH } from '@/lib/input/schemas';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const accountEmail = useMe().data?.email;
  const { pendingEmail, savePendingEmail, clearPendingEmail } = usePendingReset();

  // For a guest, signing in replaces all screens and erases the drafts.
  async function finishReset() {
    if (!accountEmail) return;
    showToast(t('privacy.password.changed'));
    navigation.goBack();
    await clearPendingEmail();
  }

  if (pendingEmail)
    return <NewPasswordStep email={pendingEmail} onBack={clearPendingEmail} onSaved={finishReset} />;
  return (
    <EmailStep
      key={accountEmail}
      initialEmail={accountEmail ?? route.params?.email ?? ''}
      isEditable={!accountEmail}
      onSent={savePendingEmail}
    />
  );
}

interface EmailStepProps {
  initialEmail: string;
  /** False for a signed-in user, who can reset only their own password. */
  isEditable: boolean;
  onSent: (email: string) => unknown;
}

function EmailStep({ initialEmail, isEditable, onSent }: EmailStepProps) {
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
      <Heading
        title={t('account.reset.heading')}
        description={t(isEditable ? 'account.reset.description' : 'account.reset.signedInDescription', {
          email: initialEmail,
        })}
      />
      {isEditable ? (
        <>
          <TextField
            control={form.control}
            name="email"
            kind="email"
            label={t('account.fields.email')}
            returnKeyType="send"
            onSubmitEditing={form.submit}
          />
          <Note text={t('account.reset.unverifiedNote')} />
        </>
      ) : (
        <VerificationNotice />
      )}
    </StepScreen>
  );
}

interface NewPasswordStepProps {
  email: string;
  onBack: () => void;
  onSaved: () => unknown;
}

function NewPasswordStep({ email, onBack, onSaved }: NewPasswordStepProps) {
  const { t } = useTranslation();
  const form = useNewPasswordForm(email, onSaved);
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
