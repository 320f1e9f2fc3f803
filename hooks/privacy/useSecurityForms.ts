import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAccount } from '@/hooks/account/useAccount';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useConfirm } from '@/hooks/useConfirm';
import { currentPasswordSchema, newPasswordSchema } from '@/lib/input/schemas';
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
