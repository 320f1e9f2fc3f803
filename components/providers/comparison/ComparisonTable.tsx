import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LinkButton } from '@/components/ui/LinkButton';
import { List } from '@/components/ui/List';
import { Columns } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { size, spacing } from '@/constants/theme';
import { useChecklistSummary } from '@/hooks/providers/useChecklist';
import { useProviderTexts } from '@/hooks/providers/useProviderTexts';
import { useFormat } from '@/hooks/useFormat';
import type { Profile } from '@/lib/profiles/profile';
import type { ComparisonColumn } from '@/lib/providers/comparison';
import type { OwnShare } from '@/lib/providers/ownShare';
import type { OfferUnit } from '@/lib/providers/types';

import { ColumnText, ComparisonCell, ComparisonRow } from './ComparisonRow';

type Column = ComparisonColumn & { estimate: OwnShare };

interface Props {
  profile: Profile;
  columns: readonly Column[];
  /** Null if the offers have different units. Each amount then names its own. */
  sharedUnit: OfferUnit | null;
  quantity: number;
}

export function ComparisonTable({ profile, columns, sharedUnit, quantity }: Props) {
  const { t } = useTranslation();
  const { formatEuro } = useFormat();
  const { getUnitAmountText } = useProviderTexts();
  const totalLabel = t(`providers.totalLabels.${sharedUnit ?? 'once'}`, { quantity });
  const isCovered = columns.some(({ estimate }) => estimate.mainSource);

  function renderAmountRow(label: string, field: 'totalCents' | 'coveredCents' | 'ownShareCents') {
    const isResult = field === (isCovered ? 'ownShareCents' : 'totalCents');
    const highestCents = Math.max(...columns.map(({ estimate }) => estimate[field]));
    return (
      <ComparisonRow label={label} columns={columns}>
        {({ provider, offer, estimate: { [field]: cents } }) => (
          <ComparisonCell
            provider={provider}
            text={sharedUnit ? formatEuro(cents) : getUnitAmountText(cents, offer.unit)}
            variant={isResult ? 'headline' : 'bodyStrong'}
            color={isResult && sharedUnit && cents < highestCents ? 'primary' : 'onSurface'}
          />
        )}
      </ComparisonRow>
    );
  }

  return (
    <Card isCompact>
      <List>
        <Columns gap="md">
          {columns.map((column) => (
            <ColumnHeader key={column.provider.id} profile={profile} {...column} />
          ))}
        </Columns>
        {renderAmountRow(totalLabel, 'totalCents')}
        {isCovered && renderAmountRow(t('providers.ownShare.covered'), 'coveredCents')}
        {isCovered && renderAmountRow(t('providers.ownShare.estimated'), 'ownShareCents')}
        <ComparisonRow label={t('providers.comparison.availability')} columns={columns}>
          {(column) => <AvailabilityCell {...column} />}
        </ComparisonRow>
        <ComparisonRow label={t('providers.checklist.questions')} columns={columns}>
          {(column) => <ChecklistCell profile={profile} {...column} />}
        </ComparisonRow>
      </List>
    </Card>
  );
}

function ColumnHeader({ profile, provider, offer }: ComparisonColumn & { profile: Profile }) {
  const navigation = useNavigation();
  const { id: providerId, distanceMeters } = provider;
  return (
    <Touchable
      onPress={() => navigation.navigate('Provider', { profileId: profile.id, providerId, distanceMeters })}
      style={styles.header}
    >
      <ColumnText variant="button">{provider.name}</ColumnText>
      <ColumnText variant="secondary" color="onSurfaceVariant">
        {offer.title}
      </ColumnText>
    </Touchable>
  );
}

function AvailabilityCell({ provider }: ComparisonColumn) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getAvailabilityText } = useProviderTexts();
  const reportedOn = provider.availability === 'unknown' ? null : provider.availabilityReportedOn;
  return (
    <ComparisonCell
      provider={provider}
      text={getAvailabilityText(provider)}
      detail={reportedOn ? t('common.reviewedOn', { date: formatDate(reportedOn, 'dayMonth') }) : undefined}
      isMet={provider.availability === 'available'}
    />
  );
}

function ChecklistCell({ profile, provider, offer: { category } }: ComparisonColumn & { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const providerId = provider.id;
  const { checkedCount, questionCount } = useChecklistSummary({ profile, providerId, category });
  const label =
    checkedCount > 0
      ? t('providers.checklist.progress', { checkedCount, questionCount })
      : t('providers.checklist.open');
  return (
    <LinkButton
      label={label}
      accessibilityLabel={`${label}: ${provider.name}`}
      onPress={() =>
        navigation.navigate('ProviderChecklist', { profileId: profile.id, providerId, category })
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touchTarget, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
