import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAccount } from '@/hooks/account/useAccount';
import { useStoreMe } from '@/hooks/account/useMe';
import { useDraft } from '@/hooks/forms/useDraft';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useConfirm } from '@/hooks/useConfirm';
import { currentPasswordSchema, emailSchema, mailCodeSchema, newPasswordSchema } from '@/lib/input/schemas';
import * as api from '@/services/api/generated/sdk.gen';

export function usePasswordChangeForm(onChanged: () => void) {
  return useDraftForm({
    draftKey: 'account/passwordChange',
    schema: z.object({ password: currentPasswordSchema, newPassword: newPasswordSchema }),
    defaultValues: { password: '', newPassword: '' },
    secretFields: ['password', 'newPassword'],
    async onSubmit(body) {
      await api.changePassword({ body });
      onChanged();
    },
  });
}

/** The address that awaits its code. It is stored because the user leaves the app to read the mail. */
export function usePendingEmail() {
  return useDraft<string>('account/pendingEmail');
}

export function useEmailChangeForm() {
  const { saveDraft: savePendingEmail } = usePendingEmail();
  return useDraftForm({
    draftKey: 'account/emailChange',
    schema: z.object({ email: emailSchema, password: currentPasswordSchema }),
    defaultValues: { email: '', password: '' },
    secretFields: ['password'],
    async onSubmit(body) {
      await api.requestEmailChange({ body });
      await savePendingEmail(body.email);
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

export function useAccountDeletionForm() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { accountManager, scope } = useAccount();
  return useDraftForm({
    draftKey: 'account/deletion',
    schema: z.object({ password: currentPasswordSchema }),
    defaultValues: { password: '' },
    secretFields: ['password'],
    async onSubmit(body) {
      const isConfirmed = await confirm({
        title: t('privacy.deletion.confirmTitle'),
        text: t('privacy.deletion.confirmText'),
        confirmLabel: t('privacy.deletion.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await api.deleteAccount({ body });
      await accountManager.eraseLocalAccount(scope, { isAccountDeleted: true });
    },
  });
}
