import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { useEmailCorrectionForm } from '@/hooks/account/useAccountForms';
import { useToast } from '@/hooks/useToast';

export function EmailCorrectionSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const form = useEmailCorrectionForm(email, () => {
    showToast(t('account.verification.codeSent'));
    onClose();
  });

  return (
    <FormSheet
      title={t('account.verification.correctAddress')}
      submitLabel={t('account.reset.sendCode')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('account.fields.email')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
