import type { Article, ArticleCollection, ProgressByArticle } from './types';

export const ARTICLE_COLLECTIONS: readonly ArticleCollection[] = [
  'everyday',
  'nutrition',
  'activities',
  'paperwork',
  'self_care',
  'bookmarks',
];

export function filterByCollection(
  articles: readonly Article[],
  collection: ArticleCollection,
  progress: ProgressByArticle,
): Article[] {
  return articles.filter((article) =>
    collection === 'bookmarks' ? progress[article.id]?.bookmarked : article.category === collection,
  );
}
