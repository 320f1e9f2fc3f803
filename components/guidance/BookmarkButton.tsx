import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/RoundButton';
import { useProgressActions } from '@/hooks/guidance/useArticleProgress';
import { useFormat } from '@/hooks/useFormat';
import type { Article } from '@/lib/guidance/types';

interface Props {
  article: Article;
  isBookmarked: boolean;
  isPlain?: boolean;
}

export function BookmarkButton({ article, isBookmarked, isPlain }: Props) {
  const { t } = useTranslation();
  const { localize } = useFormat();
  const { setBookmarked } = useProgressActions();
  return (
    <RoundButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'primary' : 'onSurfaceVariant'}
      label={t(isBookmarked ? 'guidance.removeBookmark' : 'guidance.addBookmark', {
        title: localize(article.title),
      })}
      isPlain={isPlain}
      onPress={() => setBookmarked(article.id, !isBookmarked)}
    />
  );
}
