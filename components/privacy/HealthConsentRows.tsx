import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMe } from '@/hooks/account/useMe';
import { useDayPhrase } from '@/hooks/privacy/useDayPhrase';
import { useHealthDataActions } from '@/hooks/privacy/useHealthData';
import { useDataSummary } from '@/hooks/privacy/usePrivacyQueries';

/** The consent's switch and, after a withdrawal, the deletion of what it hid. */
export function HealthConsentRows() {
  const { t } = useTranslation();
  const getDayPhrase = useDayPhrase();
  const consentedAt = useMe().data?.healthConsentAt;
  const healthItemCount = useDataSummary().data?.healthItemCount ?? 0;
  const { setConsent, deleteHiddenData } = useHealthDataActions();

  return (
    <List>
      <SwitchRow
        icon="heart-pulse"
        tint="health"
        title={t('privacy.health.title')}
        subtitle={
          consentedAt
            ? t('privacy.health.granted', { day: getDayPhrase(consentedAt) })
            : t('privacy.health.notGranted')
        }
        isOn={Boolean(consentedAt)}
        isDisabled={setConsent.isPending}
        onChange={setConsent.run}
      />
      {consentedAt === null && healthItemCount > 0 && (
        <ListRow
          icon="eraser"
          tint="error"
          title={t('privacy.health.deleteRow')}
          subtitle={t('privacy.health.hiddenCount', { count: healthItemCount })}
          onPress={deleteHiddenData.run}
        />
      )}
    </List>
  );
}
