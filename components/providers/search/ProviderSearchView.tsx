import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RoundButton } from '@/components/ui/RoundButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { TabScreen } from '@/components/ui/TabScreen';
import { type SearchResults, useProviderSearch } from '@/hooks/providers/useProviderSearch';
import { useSearchState } from '@/hooks/providers/useSearchState';
import { useShortlist } from '@/hooks/providers/useShortlist';
import { useAdapters } from '@/hooks/useAdapters';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';
import { listComparableCategories, selectComparable } from '@/lib/providers/comparison';
import type { ProviderCategory } from '@/lib/providers/types';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NoResults } from './NoResults';
import { PostcodeSheet } from './PostcodeSheet';
import { ResultList } from './ResultList';
import { ResultMap } from './ResultMap';

export function ProviderSearchView({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMap = useAdapters().PinMap !== null;
  const [isMapShown, setIsMapShown] = useState(false);
  const [openSheet, setOpenSheet] = useState<'filters' | 'postcode' | null>(null);
  const state = useSearchState();
  const { category, radiusKm } = state.search;
  const query = useProviderSearch(profile, state.search);
  const shortlistAction = useShortlistAction(profile, category);
  const postcode = state.search.postcode ?? profile.postcode;
  const isNationwide = !postcode || query.data?.isPostcodeKnown === false;
  const { canManage } = getCapabilities(profile);
  const postcodeSheet = canManage && state.search.postcode === null ? 'postcode' : 'filters';
  const closeSheet = () => setOpenSheet(null);

  function renderResults(results: SearchResults) {
    if (results.providers.length === 0) return <NoResults state={state} isPostcodeKnown={!isNationwide} />;
    if (isMapShown) return <ResultMap profile={profile} results={results} />;
    return <ResultList profile={profile} results={results} showsCategory={category === null} />;
  }

  return (
    <TabScreen
      title={t('common.tabs.Providers')}
      subtitle={
        isNationwide ? t('providers.search.nationwide') : t('providers.search.area', { postcode, radiusKm })
      }
      floatingAction={isMapShown ? undefined : shortlistAction}
      actions={
        <>
          {hasMap && (
            <RoundButton
              icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
              label={t(isMapShown ? 'providers.map.showList' : 'providers.map.showMap')}
              onPress={() => setIsMapShown(!isMapShown)}
            />
          )}
          {canManage && (
            <RoundButton
              icon="calendar-check-outline"
              label={t('providers.search.bookings')}
              onPress={() => navigation.navigate('Bookings')}
            />
          )}
        </>
      }
    >
      <Stack>
        {!isMapShown && (
          <Card isCompact>
            <ListRow
              icon="compass-outline"
              tint="health"
              title={t('providers.finder.title')}
              subtitle={t('providers.finder.subtitle')}
              onPress={() => navigation.navigate('HelpFinder', { profileId: profile.id })}
            />
          </Card>
        )}
        <FilterChips state={state} onOpenFilters={() => setOpenSheet('filters')} />
        {isNationwide && (
          <Notice
            icon="map-marker-question-outline"
            text={t(postcode ? 'providers.search.unknownPostcode' : 'providers.search.noPostcode', {
              postcode,
            })}
            action={{
              label: t('providers.search.enterPostcode'),
              onPress: () => setOpenSheet(postcodeSheet),
            }}
          />
        )}
        <QueryBoundary query={query} skeleton={<Skeleton rowCount={6} />}>
          {renderResults}
        </QueryBoundary>
      </Stack>
      {openSheet === 'filters' && <FilterSheet profile={profile} state={state} onClose={closeSheet} />}
      {openSheet === 'postcode' && <PostcodeSheet profile={profile} onClose={closeSheet} />}
    </TabScreen>
  );
}

/** Leads to the comparison if there is exactly one to show, and otherwise to the shortlist. */
function useShortlistAction(
  profile: Profile,
  shownCategory: ProviderCategory | null,
): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortlist = useShortlist(profile).data ?? [];
  const profileId = profile.id;
  const [category, otherCategory] = listComparableCategories(shortlist).filter(
    (candidate) => shownCategory === null || candidate === shownCategory,
  );

  if (shortlist.length === 0) return undefined;
  if (category && !otherCategory) {
    return {
      icon: 'compare-horizontal',
      label: t('providers.comparison.openCount', {
        providerCount: selectComparable(shortlist, category).length,
      }),
      onPress: () => navigation.navigate('ProviderComparison', { profileId, category }),
    };
  }
  return {
    icon: 'bookmark',
    label: t('providers.shortlist.openCount', { providerCount: shortlist.length }),
    onPress: () => navigation.navigate('Shortlist', { profileId }),
  };
}
