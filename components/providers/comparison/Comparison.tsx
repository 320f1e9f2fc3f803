import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Columns, Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFunding } from '@/hooks/providers/useFunding';
import { useShortlist } from '@/hooks/providers/useShortlist';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/lib/profiles/profile';
import {
  COLUMN_COUNT,
  type ComparisonColumn,
  createColumns,
  selectComparable,
  selectCompared,
} from '@/lib/providers/comparison';
import type { Funding } from '@/lib/providers/funding';
import { estimateOwnShare } from '@/lib/providers/ownShare';
import {
  DEFAULT_WEEKLY_COUNT,
  getMonthlyQuantity,
  isWeeklyUnit,
  WEEKLY_COUNTS,
} from '@/lib/providers/quantity';
import type { ProviderCategory } from '@/lib/providers/types';

import { OwnShareNotes } from '../OwnShareNotes';
import { RequestButton } from '../RequestButton';
import { ShortlistPrompt } from '../Shortlist';
import { ComparisonTable } from './ComparisonTable';
import { DetailsTable } from './DetailsTable';

export function Comparison({ profile, category }: { profile: Profile; category: ProviderCategory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const shortlistQuery = useShortlist(profile);
  const fundingQuery = useFunding(profile);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidates = selectComparable(shortlistQuery.data ?? [], category);
  const compared = selectCompared(candidates, selectedIds);
  const columns = createColumns(compared, category);
  const isComplete = columns.length === COLUMN_COUNT;
  const skeleton = <Skeleton cardHeights={[48, 420]} rowCount={0} />;

  const requestButtons = isComplete && (
    <Columns gap="md">
      {columns.map((column) => (
        <Stack key={column.provider.id} gap="xs">
          {isLargeText && <Text variant="bodyStrong">{column.provider.name}</Text>}
          <RequestButton profile={profile} {...column} />
        </Stack>
      ))}
    </Columns>
  );

  function renderContent(funding: Funding) {
    if (!isComplete) return <ShortlistPrompt title={t('providers.comparison.tooFew')} category={category} />;
    return (
      <Stack>
        {candidates.length > COLUMN_COUNT && (
          <>
            <Text color="onSurfaceVariant">{t('providers.comparison.choose')}</Text>
            <Row isWrapping>
              {candidates.map((provider) => (
                <Chip
                  key={provider.id}
                  label={provider.name}
                  isSelected={compared.includes(provider)}
                  onPress={() => {
                    if (compared.includes(provider)) return;
                    setSelectedIds([...compared.slice(1), provider].map(({ id }) => id));
                  }}
                />
              ))}
            </Row>
          </>
        )}
        <CostComparison profile={profile} funding={funding} columns={columns} />
        <DetailsTable profile={profile} columns={columns} />
        {isLargeText && requestButtons}
      </Stack>
    );
  }

  return (
    <Screen
      title={t('providers.comparison.title')}
      actions={
        <RoundButton
          icon="bookmark-multiple-outline"
          label={t('providers.shortlist.title')}
          onPress={() => navigation.navigate('Shortlist', { profileId: profile.id }, { pop: true })}
        />
      }
      footer={!isLargeText && requestButtons}
      isRefreshable
    >
      <QueryBoundary query={shortlistQuery} skeleton={skeleton}>
        {() => (
          <QueryBoundary query={fundingQuery} skeleton={skeleton}>
            {renderContent}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Screen>
  );
}

interface CostProps {
  profile: Profile;
  funding: Funding;
  columns: ComparisonColumn[];
}

function CostComparison({ profile, funding, columns }: CostProps) {
  const { t } = useTranslation();
  const [weeklyCount, setWeeklyCount] = useState(DEFAULT_WEEKLY_COUNT);
  const firstUnit = columns[0]?.offer.unit ?? null;
  const sharedUnit = columns.every(({ offer }) => offer.unit === firstUnit) ? firstUnit : null;
  const quantity = sharedUnit ? getMonthlyQuantity(sharedUnit, weeklyCount) : 1;
  const estimatedColumns = columns.map((column) => ({
    ...column,
    estimate: estimateOwnShare(column.offer, quantity, funding),
  }));

  return (
    <>
      {sharedUnit && isWeeklyUnit(sharedUnit) && (
        <ChipScroller>
          {WEEKLY_COUNTS[sharedUnit].choices.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={t(`providers.weeklyCounts.${sharedUnit}`, { count })}
              isSelected={count === weeklyCount}
              onPress={() => setWeeklyCount(count)}
            />
          ))}
        </ChipScroller>
      )}
      <ComparisonTable
        profile={profile}
        columns={estimatedColumns}
        sharedUnit={sharedUnit}
        quantity={quantity}
      />
      <OwnShareNotes profile={profile} funding={funding} columns={estimatedColumns} />
    </>
  );
}
