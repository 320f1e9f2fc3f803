import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/sheets/ChoiceField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { Note } from '@/components/ui/Note';
import { useRoleChoices } from '@/hooks/circle/useCircleTexts';
import { useInviteForm } from '@/hooks/circle/useInvites';
import { useToast } from '@/hooks/useToast';

export function EmailInviteSheet({ profileId, onClose }: { profileId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const roleChoices = useRoleChoices();
  const form = useInviteForm(profileId, () => {
    showToast(t('circle.form.sentToast'));
    onClose();
  });

  return (
    <FormSheet
      title={t('circle.form.title')}
      submitLabel={t('circle.form.send')}
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        // Autofill would offer the user's own address.
        autoComplete="off"
        label={t('account.fields.email')}
        returnKeyType="done"
      />
      <ChoiceField
        control={form.control}
        name="role"
        label={t('circle.roleChoices.label')}
        choices={roleChoices}
      />
      <Note icon="shield-check-outline" text={t('circle.form.note')} />
    </FormSheet>
  );
}
