import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabProps } from '@/app/navigation/types';
import { CollectionGrid } from '@/components/guidance/CollectionGrid';
import { ContinueCard } from '@/components/guidance/ContinueCard';
import { ReferenceLinks } from '@/components/guidance/ReferenceLinks';
import { SearchBox } from '@/components/guidance/SearchBox';
import { SearchResults } from '@/components/guidance/SearchResults';
import { SuggestedArticles } from '@/components/guidance/SuggestedArticles';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RoundButton } from '@/components/ui/RoundButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useArticles } from '@/hooks/guidance/useLibrary';
import { useSearchResults } from '@/hooks/guidance/useSearchResults';

export function GuidanceScreen({ profile }: TabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const articlesQuery = useArticles();
  const [query, setQuery] = useState('');
  const results = useSearchResults(articlesQuery.data ?? [], query);

  return (
    <TabScreen
      title={t('common.tabs.Guidance')}
      subtitle={t('guidance.subtitle')}
      actions={
        <RoundButton
          icon="phone-outline"
          label={t('guidance.help.title')}
          onPress={() => navigation.navigate('Help')}
        />
      }
    >
      <SearchBox
        label={t('guidance.search.label')}
        placeholder={t('guidance.search.placeholder')}
        query={query}
        onChange={setQuery}
      />
      <QueryBoundary
        query={articlesQuery}
        skeleton={<Skeleton cardHeights={[146, 146, 146]} columnCount={2} rowCount={0} />}
      >
        {(articles) =>
          results ? (
            <SearchResults results={results} articles={articles} />
          ) : (
            <>
              <ContinueCard articles={articles} />
              <CollectionGrid articles={articles} />
              <SuggestedArticles articles={articles} profile={profile} />
              <ReferenceLinks />
            </>
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}
