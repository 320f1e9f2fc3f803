import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ArticleList } from '@/components/guidance/ArticleList';
import { CollectionIllustration } from '@/components/guidance/illustrations/CollectionIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useCollectionTitle } from '@/hooks/guidance/useCollectionTitle';
import { useArticles } from '@/hooks/guidance/useLibrary';
import { useActiveProfile } from '@/hooks/profiles/useProfiles';
import { filterByCollection } from '@/lib/guidance/collections';
import { sortByRelevance } from '@/lib/guidance/relevance';
import type { Article } from '@/lib/guidance/types';

export function ArticleCollectionScreen({ navigation, route }: ScreenProps<'ArticleCollection'>) {
  const { collection } = route.params;
  const { t } = useTranslation();
  const articlesQuery = useArticles();
  const getCollectionTitle = useCollectionTitle();
  const progress = useArticleProgress();
  const profile = useActiveProfile();
  const isBookmarks = collection === 'bookmarks';

  function renderArticles(allArticles: readonly Article[]) {
    const articles = filterByCollection(allArticles, collection, progress);
    if (articles.length === 0) {
      return (
        <EmptyState
          icon="bookmark-outline"
          title={t(isBookmarks ? 'guidance.noBookmarks.title' : 'guidance.noArticles.title')}
          text={isBookmarks ? t('guidance.noBookmarks.text') : undefined}
          action={{ label: t('guidance.backToGuidance'), onPress: navigation.goBack }}
        />
      );
    }
    return (
      <>
        <CollectionIllustration collection={collection} />
        <ArticleList
          articles={profile ? sortByRelevance(articles, profile) : articles}
          hasBadges={isBookmarks}
        />
      </>
    );
  }

  return (
    <Screen title={getCollectionTitle(collection)} isRefreshable>
      <QueryBoundary query={articlesQuery} skeleton={<Skeleton cardHeights={[140]} rowCount={5} />}>
        {renderArticles}
      </QueryBoundary>
    </Screen>
  );
}
