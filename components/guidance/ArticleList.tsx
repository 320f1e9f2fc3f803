import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Badge } from '@/components/ui/IconBadge';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { spacing } from '@/constants/theme';
import { useArticleProgress } from '@/hooks/guidance/useArticleProgress';
import { useFormat } from '@/hooks/useFormat';
import { useVisibleItems } from '@/hooks/useVisibleItems';
import { countDoneSteps, isFinished } from '@/lib/guidance/progress';
import type { Article, ProgressByArticle } from '@/lib/guidance/types';

import { BookmarkButton } from './BookmarkButton';
import { ReadingTimePill } from './ReadingTimePill';

const PAGE_SIZE = 15;

const CATEGORY_BADGES: Record<Article['category'], Badge> = {
  everyday: { icon: 'hand-heart-outline', tint: 'note' },
  nutrition: { icon: 'food-apple-outline', tint: 'task' },
  activities: { icon: 'flower-tulip-outline', tint: 'mood' },
  paperwork: { icon: 'file-document-edit-outline', tint: 'visit' },
  self_care: { icon: 'heart-outline', tint: 'health' },
};

interface Props {
  articles: readonly Article[];
  initialCount?: number;
  /** Set to false where all articles share one category. */
  hasBadges?: boolean;
}

export function ArticleList({ articles, initialCount = PAGE_SIZE, hasBadges = true }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const navigation = useNavigation();
  const progress = useArticleProgress();
  const { visibleItems, showMore } = useVisibleItems(articles, { initialCount, pageSize: PAGE_SIZE });

  return (
    <View>
      <List>
        {visibleItems.map((article) => (
          <ListRow
            key={article.id}
            title={localize(article.title)}
            subtitle={localize(article.summary)}
            {...(hasBadges && CATEGORY_BADGES[article.category])}
            action={
              <BookmarkButton
                article={article}
                isBookmarked={progress[article.id]?.bookmarked ?? false}
                isPlain
              />
            }
            onPress={() => navigation.navigate('Article', { slug: article.slug })}
          >
            <Row gap="xs" isWrapping style={styles.pills}>
              <ReadingTimePill article={article} />
              <ProgressPill article={article} progress={progress} />
            </Row>
          </ListRow>
        ))}
      </List>
      {showMore && <Button variant="tonal" label={t('guidance.suggestions.more')} onPress={showMore} />}
    </View>
  );
}

function ProgressPill({ article, progress }: { article: Article; progress: ProgressByArticle }) {
  const { t } = useTranslation();
  const done = countDoneSteps(article, progress);
  if (done === 0) return null;
  if (isFinished(article, progress)) return <Pill icon="check" label={t('guidance.finished')} />;
  return <Pill label={t('guidance.stepsDone', { done, total: article.steps.length })} />;
}

const styles = StyleSheet.create({
  pills: { marginTop: spacing.xs },
});
