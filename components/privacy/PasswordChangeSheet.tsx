import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { PasswordField } from '@/components/sheets/PasswordField';
import { Note } from '@/components/ui/Note';
import { usePasswordChangeForm } from '@/hooks/privacy/useSecurityForms';
import { useToast } from '@/hooks/useToast';
import { MIN_PASSWORD_LENGTH } from '@/lib/input/schemas';

export function PasswordChangeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const form = usePasswordChangeForm(() => {
    showToast(t('privacy.password.changed'));
    onClose();
  });

  return (
    <FormSheet title={t('privacy.password.title')} form={form} onClose={onClose}>
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('privacy.password.current')}
        onOpenReset={onClose}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('account.fields.newPassword')}
        hint={t('account.fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <Note icon="cellphone-link" text={t('privacy.password.note')} />
    </FormSheet>
  );
}
