import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { InviteCodeButton } from '@/components/circle/InviteCodeButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCareLevelLabel } from '@/hooks/profiles/useProfileChoices';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { getCapabilities, getPersonOptions, type Profile } from '@/lib/profiles/profile';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { t } = useTranslation();
  const query = useProfiles();
  const getCareLevelLabel = useCareLevelLabel();

  function renderRow(profile: Profile) {
    const screen = getCapabilities(profile).canManage ? 'EditProfile' : 'Circle';
    return (
      <ListRow
        key={profile.id}
        leading={<Avatar name={profile.displayName} tint={profile.archived ? 'neutral' : 'primary'} />}
        title={profile.displayName}
        subtitle={`${getCareLevelLabel(profile.careLevel)} · ${t(`profiles.roles.${profile.role}`, getPersonOptions(profile))}`}
        onPress={() => navigation.navigate(screen, { profileId: profile.id })}
      />
    );
  }

  return (
    <Screen
      title={t('profiles.list.title')}
      isRefreshable
      footer={
        <Button
          icon="plus"
          label={t('profiles.list.add')}
          onPress={() => navigation.navigate('NewProfile')}
        />
      }
    >
      <QueryBoundary query={query}>
        {(profiles) => {
          const current = profiles.filter((profile) => !profile.archived);
          const archived = profiles.filter((profile) => profile.archived);
          return (
            <>
              {current.length > 0 ? (
                <Section
                  title={t('profiles.list.current')}
                  description={t('profiles.list.currentDescription')}
                >
                  <List>{current.map(renderRow)}</List>
                </Section>
              ) : (
                <EmptyState icon="account-heart-outline" title={t('profiles.list.empty')} />
              )}
              {archived.length > 0 && (
                <Section
                  title={t('profiles.list.archived')}
                  description={t('profiles.list.archivedDescription')}
                >
                  <List>{archived.map(renderRow)}</List>
                </Section>
              )}
            </>
          );
        }}
      </QueryBoundary>
      <InviteCodeButton />
    </Screen>
  );
}
