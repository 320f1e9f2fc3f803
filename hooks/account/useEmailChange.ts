import { z } from 'zod';

import { useDraft } from '@/hooks/forms/useDraft';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { currentPasswordSchema, emailSchema, mailCodeSchema } from '@/lib/input/schemas';
import * as api from '@/services/api/generated/sdk.gen';
import type { UserPublic } from '@/services/api/generated/types.gen';

import { useStoreMe } from './useMe';

/** The address that awaits its code. It is stored because the user leaves the app to read the mail. */
export function usePendingEmail() {
  return useDraft<string>('account/pendingEmail');
}

/**
 * A verified address changes only after the password and a code. An unverified one is replaced at once and
 * without the password, which may be mistyped too, and then `onCorrected` is called.
 */
export function useEmailChangeForm({ email, emailVerifiedAt }: UserPublic, onCorrected: () => void) {
  const storeMe = useStoreMe();
  const { saveDraft: savePendingEmail } = usePendingEmail();
  return useDraftForm({
    draftKey: 'account/emailChange',
    schema: z.object({ email: emailSchema, password: emailVerifiedAt ? currentPasswordSchema : z.string() }),
    defaultValues: { email: emailVerifiedAt ? '' : email, password: '' },
    secretFields: ['password'],
    async onSubmit(body) {
      if (emailVerifiedAt) {
        await api.requestEmailChange({ body });
        await savePendingEmail(body.email);
      } else {
        storeMe(await api.correctEmail({ body: { email: body.email } }));
        onCorrected();
      }
    },
  });
}

export function useEmailConfirmationForm(email: string, onChanged: () => void) {
  const storeMe = useStoreMe();
  const { clearDraft: clearPendingEmail } = usePendingEmail();
  return useDraftForm({
    draftKey: 'account/emailConfirmation',
    schema: z.object({ code: mailCodeSchema }),
    defaultValues: { code: '' },
    secretFields: ['code'],
    async onSubmit({ code }) {
      storeMe(await api.confirmEmailChange({ body: { email, code } }));
      onChanged();
      await clearPendingEmail();
    },
  });
}
