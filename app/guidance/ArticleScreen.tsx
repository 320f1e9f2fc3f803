import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ArticleView } from '@/components/guidance/ArticleView';
import { BookmarkButton } from '@/components/guidance/BookmarkButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsSignedIn } from '@/hooks/account/useAuthState';
import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useCollectionTitle } from '@/hooks/guidance/useCollectionTitle';
import { useArticles } from '@/hooks/guidance/useLibrary';

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const articlesQuery = useArticles();
  const getCollectionTitle = useCollectionTitle();
  const progress = useArticleProgress();
  const article = articlesQuery.data?.find(({ slug }) => slug === route.params.slug);

  return (
    <Screen
      title={article ? getCollectionTitle(article.category) : t('guidance.article.title')}
      actions={
        article &&
        isSignedIn && (
          <BookmarkButton article={article} isBookmarked={progress[article.id]?.bookmarked ?? false} />
        )
      }
    >
      <QueryBoundary
        query={articlesQuery}
        skeleton={<Skeleton cardHeights={[140]} lineCount={9} rowCount={0} />}
      >
        {() =>
          article ? (
            <ArticleView article={article} />
          ) : (
            <EmptyState
              icon="book-open-page-variant-outline"
              title={t('guidance.article.missingTitle')}
              text={t('guidance.article.missingText')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
