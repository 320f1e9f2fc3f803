import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { CheckboxField } from '@/components/sheets/CheckboxField';
import { PasswordField } from '@/components/sheets/PasswordField';
import { TextField } from '@/components/sheets/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Stack } from '@/components/ui/Stack';
import { StepScreen } from '@/components/ui/StepScreen';
import { useSignUpForm } from '@/hooks/account/useAuthForms';
import { MIN_PASSWORD_LENGTH } from '@/lib/input/schemas';

const DETAIL_FIELDS = ['displayName', 'email', 'password'] as const;

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const form = useSignUpForm();
  const { control } = form;
  const [isConsentStep, setIsConsentStep] = useState(false);

  async function openConsentStep() {
    setIsConsentStep(await form.trigger(DETAIL_FIELDS, { shouldFocus: true }));
  }

  // The server can refuse a field of the first step, such as an address that is taken.
  if (isConsentStep && DETAIL_FIELDS.some((name) => form.formState.errors[name])) setIsConsentStep(false);

  if (isConsentStep) {
    return (
      <StepScreen
        title={t('account.signUp.title')}
        stepIndex={1}
        stepCount={2}
        onBack={() => setIsConsentStep(false)}
        footer={
          <Button label={t('account.signUp.title')} isLoading={form.isSubmitting} onPress={form.submit} />
        }
      >
        <Heading
          title={t('account.signUp.consentHeading')}
          description={t('account.signUp.consentDescription')}
        />
        <Stack gap="sm">
          <CheckboxField
            control={control}
            name="privacyConsent"
            label={t('account.signUp.privacyConsent')}
            description={t('account.signUp.privacyConsentText')}
          />
          <CheckboxField
            control={control}
            name="healthConsent"
            label={t('account.healthConsent.label')}
            description={t('account.healthConsent.text')}
          />
          <LinkButton
            icon="file-document-outline"
            label={t('account.signUp.readPrivacyNotice')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </Stack>
        <Note icon="shield-lock-outline" text={t('account.signUp.encryptionNote')} />
      </StepScreen>
    );
  }

  return (
    <StepScreen
      title={t('account.signUp.title')}
      stepIndex={0}
      stepCount={2}
      footer={<Button label={t('common.next')} onPress={openConsentStep} />}
    >
      <Heading title={t('account.signUp.heading')} description={t('account.signUp.description')} />
      <TextField
        control={control}
        name="displayName"
        kind="name"
        autoComplete="given-name"
        label={t('account.fields.displayName')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('account.fields.email')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        kind="newPassword"
        label={t('account.fields.password')}
        hint={t('account.fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={openConsentStep}
      />
    </StepScreen>
  );
}
