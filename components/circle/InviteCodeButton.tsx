import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useInviteCodeForm } from '@/hooks/circle/useReceivedInvite';

/** The way into a circle for someone whose link did not open the app. */
export function InviteCodeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openInvite(token: string) {
    setIsOpen(false);
    navigation.navigate('AcceptInvite', { token });
  }

  return (
    <Card isCompact>
      <ListRow
        icon="email-open-heart-outline"
        tint="task"
        title={t('circle.code.open')}
        subtitle={t('circle.code.openDescription')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InviteCodeSheet onFound={openInvite} onClose={() => setIsOpen(false)} />}
    </Card>
  );
}

function InviteCodeSheet({ onFound, onClose }: { onFound: (token: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useInviteCodeForm(onFound);
  return (
    <FormSheet title={t('circle.invite')} submitLabel={t('circle.code.submit')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="token"
        kind="identifier"
        label={t('circle.code.label')}
        hint={t('circle.code.hint')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
