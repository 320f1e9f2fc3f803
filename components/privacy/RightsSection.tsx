import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useDayPhrase } from '@/hooks/privacy/useDayPhrase';
import { useSharing } from '@/hooks/privacy/usePrivacyQueries';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { HealthConsentRows } from './HealthConsentRows';

export function RightsSection({ profile }: { profile: Profile | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('privacy.rights')}>
      <List>
        <HealthConsentRows />
        {profile && getCapabilities(profile).canManage && <AccessHistoryRow profileId={profile.id} />}
        <ListRow
          icon="database-eye-outline"
          title={t('privacy.stored.title')}
          subtitle={t('privacy.stored.row')}
          onPress={() => navigation.navigate('StoredData')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('privacy.export.title')}
          subtitle={t('privacy.export.row')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          icon="trash-can-outline"
          tint="neutral"
          title={t('privacy.deletion.title')}
          subtitle={t('privacy.deletion.row')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </List>
    </Section>
  );
}

function AccessHistoryRow({ profileId }: { profileId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDayPhrase = useDayPhrase();
  const visit = useSharing(profileId).data?.lastVisit;
  const name = visit?.name ?? t('privacy.history.formerMember');

  return (
    <ListRow
      icon="history"
      title={t('privacy.history.row')}
      subtitle={
        visit
          ? t('privacy.history.last', { name, day: getDayPhrase(visit.occurredAt) })
          : t('privacy.history.rowEmpty')
      }
      onPress={() => navigation.navigate('AccessHistory', { profileId })}
    />
  );
}
