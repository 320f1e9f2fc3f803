import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui/Chip';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Columns, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFunding } from '@/hooks/providers/useFunding';
import { useShortlist } from '@/hooks/providers/useShortlist';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Profile } from '@/lib/profiles/profile';
import { COLUMN_COUNT, createColumns, selectComparable, selectCompared } from '@/lib/providers/comparison';
import type { Funding } from '@/lib/providers/funding';
import type { ProviderCategory } from '@/lib/providers/types';

import { RequestButton } from '../RequestButton';
import { ShortlistPrompt } from '../Shortlist';
import { CostComparison } from './CostComparison';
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
  const others = candidates.filter((provider) => !compared.includes(provider));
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
        {others.length > 0 && (
          <Stack gap="sm">
            <Text color="onSurfaceVariant">{t('providers.comparison.others')}</Text>
            <ChipScroller>
              {others.map((provider) => (
                <Chip
                  key={provider.id}
                  role="button"
                  icon="swap-horizontal"
                  label={provider.name}
                  onPress={() => setSelectedIds([...compared.slice(1), provider].map(({ id }) => id))}
                />
              ))}
            </ChipScroller>
          </Stack>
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
