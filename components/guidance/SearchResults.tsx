import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Article } from '@/lib/guidance/types';

import { ArticleList } from './ArticleList';
import { CollectionGrid } from './CollectionGrid';
import { NoMatchState } from './NoMatchState';

const INITIAL_RESULT_COUNT = 6;

export function SearchResults({
  results,
  articles,
}: {
  results: readonly Article[];
  articles: readonly Article[];
}) {
  const { t } = useTranslation();
  if (results.length === 0) {
    return (
      <>
        <NoMatchState title={t('guidance.search.noMatchTitle')} text={t('guidance.search.noMatchText')} />
        <CollectionGrid articles={articles} />
      </>
    );
  }
  return (
    <View>
      <Text aria-live="polite" variant="secondary" color="onSurfaceVariant">
        {t('guidance.articleCount', { count: results.length })}
      </Text>
      <ArticleList articles={results} initialCount={INITIAL_RESULT_COUNT} />
    </View>
  );
}
