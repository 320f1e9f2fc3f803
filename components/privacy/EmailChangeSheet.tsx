import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { PasswordField } from '@/components/sheets/PasswordField';
import { TextField } from '@/components/sheets/TextField';
import { LinkButton } from '@/components/ui/LinkButton';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import {
  useEmailChangeForm,
  useEmailConfirmationForm,
  usePendingEmail,
} from '@/hooks/privacy/useSecurityForms';
import { useToast } from '@/hooks/useToast';

interface Props {
  onClose: () => void;
}

/** Asks for the new address and the password, then for the code that went to that address. */
export function EmailChangeSheet({ onClose }: Props) {
  const { draft: pendingEmail, clearDraft } = usePendingEmail();
  if (!pendingEmail) return <AddressStep onClose={onClose} />;
  return <CodeStep email={pendingEmail} onRestart={clearDraft} onClose={onClose} />;
}

function AddressStep({ onClose }: Props) {
  const { t } = useTranslation();
  const form = useEmailChangeForm();
  return (
    <FormSheet
      title={t('privacy.email.title')}
      submitLabel={t('account.reset.sendCode')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('privacy.email.label')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        kind="currentPassword"
        label={t('privacy.deletion.passwordLabel')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <Note text={t('privacy.email.note')} />
    </FormSheet>
  );
}

function CodeStep({ email, onRestart, onClose }: Props & { email: string; onRestart: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const form = useEmailConfirmationForm(email, () => {
    showToast(t('privacy.email.changed'));
    onClose();
  });

  return (
    <FormSheet
      title={t('privacy.email.title')}
      submitLabel={t('account.verification.confirm')}
      form={form}
      onClose={onClose}
    >
      <Text>{t('privacy.email.codeText', { email })}</Text>
      <TextField
        control={form.control}
        name="code"
        kind="mailCode"
        label={t('account.fields.code')}
        hint={t('account.fields.codeHint')}
      />
      <LinkButton icon="email-sync-outline" label={t('privacy.email.restart')} onPress={onRestart} />
    </FormSheet>
  );
}
