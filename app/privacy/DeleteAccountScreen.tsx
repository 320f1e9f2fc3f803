import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { CurrentPasswordField } from '@/components/account/CurrentPasswordField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import type { IconName } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAccountDeletionForm } from '@/hooks/privacy/useSecurityForms';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { getCapabilities } from '@/lib/profiles/profile';

type Consequence = 'signOut' | 'profiles' | 'circles' | 'bookings' | 'purge';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const form = useAccountDeletionForm();
  const profiles = useProfiles().data ?? [];

  function listNames(isOwned: boolean): string {
    const matches = profiles.filter((profile) => getCapabilities(profile).canManage === isOwned);
    return matches.map(({ displayName }) => displayName).join(', ');
  }

  function renderConsequence(consequence: Consequence, icon: IconName, names?: string) {
    return (
      <ListRow
        icon={icon}
        tint="neutral"
        title={t(`privacy.deletion.${consequence}`)}
        subtitle={t(`privacy.deletion.${consequence}Text`, { names })}
      />
    );
  }

  const ownedNames = listNames(true);
  const sharedNames = listNames(false);

  return (
    <Screen
      title={t('privacy.deletion.title')}
      footer={
        <Button
          label={t('privacy.deletion.title')}
          variant="danger"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Heading title={t('privacy.deletion.heading')} />
      <List>
        {renderConsequence('signOut', 'logout')}
        {ownedNames && renderConsequence('profiles', 'account-heart-outline', ownedNames)}
        {ownedNames && renderConsequence('bookings', 'calendar-remove-outline')}
        {sharedNames && renderConsequence('circles', 'account-group-outline', sharedNames)}
        {renderConsequence('purge', 'trash-can-outline')}
      </List>
      <Notice
        icon="tray-arrow-down"
        tint="primary"
        text={t('privacy.deletion.exportFirst')}
        action={{ label: t('privacy.export.title'), onPress: () => navigation.navigate('DataExport') }}
      />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('privacy.deletion.passwordLabel')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
