import { z } from 'zod';

import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { displayNameSchema, mailCodeSchema } from '@/lib/input/schemas';
import * as api from '@/services/api/generated/sdk.gen';

import { useStoreMe, useUpdateMe } from './useMe';

export function useVerificationForm(onVerified: () => void) {
  const storeMe = useStoreMe();
  return useDraftForm({
    draftKey: 'account/verification',
    schema: z.object({ code: mailCodeSchema }),
    defaultValues: { code: '' },
    secretFields: ['code'],
    async onSubmit(body) {
      storeMe(await api.verifyEmail({ body }));
      onVerified();
    },
  });
}

export function useResendVerificationCode(): () => Promise<unknown> {
  return () => api.resendVerificationCode();
}

export function useDisplayNameForm(displayName: string, onSaved: () => void) {
  const updateMe = useUpdateMe();
  return useDraftForm({
    draftKey: 'account/displayName',
    schema: z.object({ displayName: displayNameSchema }),
    defaultValues: { displayName },
    async onSubmit(values) {
      await updateMe(values);
      onSaved();
    },
  });
}
