import { z } from 'zod';

import { CONSENT_VERSION } from '@/constants/consent';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  mailCodeSchema,
  newPasswordSchema,
} from '@/lib/input/schemas';
import { AUTH_DRAFT_PREFIX } from '@/services/account/accountManager';
import * as api from '@/services/api/generated/sdk.gen';

import { useAccount } from './useAccount';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  privacyConsent: z.boolean().refine(Boolean, 'privacy_consent_required'),
  healthConsent: z.boolean(),
});

export function useSignUpForm() {
  const { accountManager } = useAccount();
  const { language } = useFormat();
  return useDraftForm({
    draftKey: `${AUTH_DRAFT_PREFIX}signUp`,
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '', privacyConsent: false, healthConsent: false },
    secretFields: ['password'],
    async onSubmit(values) {
      const body = { ...values, ...accountManager.getDevice(), language, consentVersion: CONSENT_VERSION };
      await accountManager.signIn((await api.signUp({ body })).data);
    },
  });
}

export function useSignInForm() {
  const { accountManager } = useAccount();
  return useDraftForm({
    draftKey: `${AUTH_DRAFT_PREFIX}signIn`,
    schema: z.object({ email: emailSchema, password: currentPasswordSchema }),
    defaultValues: { email: '', password: '' },
    secretFields: ['password'],
    errorFields: { invalid_credentials: 'password' },
    async onSubmit(values) {
      const body = { ...values, ...accountManager.getDevice() };
      await accountManager.signIn((await api.signIn({ body })).data);
    },
  });
}

export function useRequestResetCode(): (email: string) => Promise<unknown> {
  const { accountManager } = useAccount();
  return (email) =>
    api.requestPasswordReset({ body: { email, installationId: accountManager.getDevice().installationId } });
}

export function useResetRequestForm(initialEmail: string, onSent: (email: string) => unknown) {
  const requestResetCode = useRequestResetCode();
  return useDraftForm({
    draftKey: `${AUTH_DRAFT_PREFIX}resetRequest`,
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestResetCode(email);
      await onSent(email);
    },
  });
}

export function useNewPasswordForm(email: string, onSaved: () => unknown) {
  const { accountManager } = useAccount();
  return useDraftForm({
    draftKey: `${AUTH_DRAFT_PREFIX}newPassword`,
    schema: z.object({ code: mailCodeSchema, password: newPasswordSchema }),
    defaultValues: { code: '', password: '' },
    secretFields: ['code', 'password'],
    async onSubmit(values) {
      const body = { ...values, email, ...accountManager.getDevice() };
      await accountManager.signIn((await api.confirmPasswordReset({ body })).data);
      await onSaved();
    },
  });
}
