import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/sheets/FormSheet';
import { TextField } from '@/components/sheets/TextField';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RoundButton } from '@/components/ui/RoundButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDisplayNameForm } from '@/hooks/account/useAccountForms';
import { useMe } from '@/hooks/account/useMe';

export function AccountCard() {
  const { t } = useTranslation();
  const query = useMe();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <QueryBoundary query={query} skeleton={<Skeleton rowCount={1} />}>
      {({ displayName, email }) => (
        <Card isCompact>
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={email}
            action={
              <RoundButton
                icon="pencil-outline"
                label={t('settings.editName')}
                color="primary"
                isPlain
                onPress={() => setIsEditing(true)}
              />
            }
          />
          {isEditing && <DisplayNameSheet displayName={displayName} onClose={() => setIsEditing(false)} />}
        </Card>
      )}
    </QueryBoundary>
  );
}

function DisplayNameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useDisplayNameForm(displayName, onClose);
  return (
    <FormSheet title={t('settings.editName')} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        label={t('account.fields.displayName')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
