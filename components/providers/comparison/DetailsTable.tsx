import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useChecklistSummary } from '@/hooks/providers/useChecklist';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/lib/profiles/profile';
import type { ComparisonColumn } from '@/lib/providers/comparison';
import { listLegalStatuses } from '@/lib/providers/legalStatus';
import type { Provider } from '@/lib/providers/types';

import { ColumnText, ComparisonCell, ComparisonRow } from './ComparisonRow';

export function DetailsTable({
  profile,
  columns,
}: {
  profile: Profile;
  columns: readonly ComparisonColumn[];
}) {
  const { t } = useTranslation();
  const { getLocationText } = useProviderTexts();
  const isLargeText = useIsLargeText();
  const specialities = [...new Set(columns.flatMap(({ provider }) => provider.specialities))];
  const renderFlag = (provider: Provider, isMet: boolean, unmetText: string) => (
    <ComparisonCell provider={provider} isMet={isMet} text={isMet ? t('common.yes') : unmetText} />
  );

  return (
    <Section title={t('providers.comparison.details')} gap="sm">
      <Card isCompact>
        <List>
          {!isLargeText && (
            <ComparisonRow label={t('providers.detail.title')} columns={columns}>
              {({ provider }) => <ColumnText variant="bodyStrong">{provider.name}</ColumnText>}
            </ComparisonRow>
          )}
          <ComparisonRow label={t('providers.comparison.location')} columns={columns}>
            {({ provider }) => <ComparisonCell provider={provider} text={getLocationText(provider)} />}
          </ComparisonRow>
          {specialities.map((speciality) => (
            <ComparisonRow
              key={speciality}
              label={t(`providers.specialities.${speciality}`)}
              columns={columns}
            >
              {({ provider }) =>
                renderFlag(
                  provider,
                  provider.specialities.includes(speciality),
                  t('providers.comparison.notStated'),
                )
              }
            </ComparisonRow>
          ))}
          <ComparisonRow label={t('providers.comparison.recognised')} columns={columns}>
            {({ provider }) => renderFlag(provider, listLegalStatuses(provider).length > 0, t('common.no'))}
          </ComparisonRow>
          <ComparisonRow label={t('providers.certified')} columns={columns}>
            {({ provider }) => renderFlag(provider, provider.certified, t('common.no'))}
          </ComparisonRow>
          <ComparisonRow label={t('providers.checklist.note')} columns={columns}>
            {(column) => <NoteCell profile={profile} {...column} />}
          </ComparisonRow>
        </List>
      </Card>
    </Section>
  );
}

function NoteCell({ profile, provider, offer: { category } }: ComparisonColumn & { profile: Profile }) {
  const { t } = useTranslation();
  const { note } = useChecklistSummary({ profile, providerId: provider.id, category });
  return (
    <ComparisonCell
      provider={provider}
      text={note || t('providers.comparison.noNote')}
      variant="body"
      color={note ? 'onSurface' : 'onSurfaceVariant'}
    />
  );
}
