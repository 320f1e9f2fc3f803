import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { UnsentNotice } from '@/components/sync/UnsentNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useProfiles } from '@/hooks/profiles/useProfiles';
import { getCapabilities } from '@/lib/profiles/profile';

/** Stands in for the tabs while the profiles load or fail to load, and when all are archived. */
export function NoActiveProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profiles = useProfiles();

  return (
    <Screen
      title={t('common.appName')}
      backButton="none"
      actions={
        <RoundButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <UnsentNotice />
      <QueryBoundary query={profiles} skeleton={<Skeleton cardHeights={[206, 110]} />}>
        {(archivedProfiles) => (
          <EmptyState
            icon="archive-outline"
            title={t('profiles.allArchived.title')}
            text={t(
              archivedProfiles.some((profile) => getCapabilities(profile).canManage)
                ? 'profiles.allArchived.text'
                : 'circle.allArchived',
            )}
            action={{ label: t('profiles.switcher.manage'), onPress: () => navigation.navigate('Profiles') }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
