import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import { useFormat } from '@/hooks/useFormat';
import { listLegalStatuses } from '@/lib/providers/legalStatus';
import type { Provider } from '@/lib/providers/types';

/** Free places, recognition by the care fund, and the organisation's badge, each with its meaning. */
export function TrustSection({ provider }: { provider: Provider }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getAvailabilityText } = useProviderTexts();
  const { availability, availabilityReportedOn, certified } = provider;
  const statuses = listLegalStatuses(provider);
  const needsStatus = provider.offers.some((offer) => offer.priceCents !== null);

  return (
    <Section title={t('providers.detail.trust')}>
      <List>
        <ListRow
          icon="calendar-check-outline"
          tint={availability === 'available' ? 'note' : 'neutral'}
          title={getAvailabilityText(provider)}
          subtitle={
            availability !== 'unknown' && availabilityReportedOn
              ? t('providers.detail.reportedOn', { date: formatDate(availabilityReportedOn) })
              : t('providers.detail.notReported')
          }
        />
        {statuses.map((status) => (
          <ListRow
            key={status}
            icon="shield-check-outline"
            tint="visit"
            title={t(`providers.legalStatuses.${status}.title`)}
            subtitle={t(`providers.legalStatuses.${status}.text`)}
          />
        ))}
        {statuses.length === 0 && needsStatus && (
          <ListRow
            icon="shield-alert-outline"
            tint="task"
            title={t('providers.legalStatuses.none.title')}
            subtitle={t('providers.legalStatuses.none.text')}
          />
        )}
        <ListRow
          icon={certified ? 'check-decagram' : 'decagram-outline'}
          tint={certified ? 'primary' : 'neutral'}
          title={t(certified ? 'providers.certified' : 'providers.detail.notCertified')}
          subtitle={t(certified ? 'providers.detail.certifiedText' : 'providers.detail.notCertifiedText')}
        />
      </List>
    </Section>
  );
}
