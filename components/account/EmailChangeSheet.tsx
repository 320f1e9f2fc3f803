import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import {
  useEmailChangeForm,
  useEmailConfirmationForm,
  usePendingEmail,
} from '@/hooks/account/useEmailChange';
import { useMe } from '@/hooks/account/useMe';
import { useToast } from '@/hooks/useToast';
import type { UserPublic } from '@/services/api/generated/types.gen';

import { CurrentPasswordField } from './CurrentPasswordField';

interface Props {
  onClose: () => void;
}

/** Asks for the new address and, if the old one is verified, for the password and then a code. */
export function EmailChangeSheet({ onClose }: Props) {
  const user = useMe().data;
  const { draft: pendingEmail, clearDraft } = usePendingEmail();
  if (user?.emailVerifiedAt && pendingEmail)
    return <CodeStep email={pendingEmail} onRestart={clearDraft} onClose={onClose} />;
  return user && <AddressStep user={user} onClose={onClose} />;
}

function AddressStep({ user, onClose }: Props & { user: UserPublic }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isVerified = Boolean(user.emailVerifiedAt);
  const form = useEmailChangeForm(user, () => {
    showToast(t('account.verification.codeSent'));
    onClose();
  });

  return (
    <FormSheet
      title={t(isVerified ? 'privacy.email.title' : 'account.verification.correctAddress')}
      submitLabel={t('account.reset.sendCode')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t(isVerified ? 'privacy.email.label' : 'account.fields.email')}
        hint={isVerified ? t('privacy.email.note') : undefined}
        returnKeyType={isVerified ? 'next' : 'send'}
        onSubmitEditing={isVerified ? () => form.setFocus('password') : form.submit}
      />
      {isVerified && (
        <CurrentPasswordField
          control={form.control}
          name="password"
          label={t('privacy.deletion.passwordLabel')}
          returnKeyType="send"
          onSubmitEditing={form.submit}
        />
      )}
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
