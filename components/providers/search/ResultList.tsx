import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useFunding } from '@/hooks/providers/useFunding';
import type { SearchResults } from '@/hooks/providers/useProviderSearch';
import type { Profile } from '@/lib/profiles/profile';

import { ProviderRow } from '../ProviderRow';

interface Props {
  profile: Profile;
  results: SearchResults;
  showsCategory: boolean;
}

export function ResultList({ profile, results, showsCategory }: Props) {
  const { t } = useTranslation();
  const funding = useFunding(profile).data;
  return (
    <>
      <View>
        <Text variant="secondary" color="onSurfaceVariant">
          {t(results.isPostcodeKnown ? 'providers.search.orderByDistance' : 'providers.search.orderByName')}
        </Text>
        <List>
          {results.providers.map((provider) => (
            <ProviderRow
              key={provider.id}
              profile={profile}
              provider={provider}
              funding={funding}
              showsCategory={showsCategory}
            />
          ))}
        </List>
      </View>
      <LoadMoreButton results={results} />
      <Note icon="calculator-variant-outline" text={t('providers.search.estimateNote')} />
      {results.isPostcodeKnown && (
        <Note icon="map-marker-distance" text={t('providers.search.distanceNote')} />
      )}
    </>
  );
}

export function LoadMoreButton({ results }: { results: SearchResults }) {
  const { t } = useTranslation();
  if (!results.hasMore) return null;
  return (
    <Button
      variant="tonal"
      label={t('providers.search.loadMore')}
      isLoading={results.isLoadingMore}
      onPress={results.loadMore}
    />
  );
}
