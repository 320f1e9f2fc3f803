import type {
  ArticleProgressPublic,
  ArticlePublic,
  GlossaryTermPublic,
} from '@/services/api/generated/types.gen';

export type Article = ArticlePublic;
export type GlossaryTerm = GlossaryTermPublic;
export type ArticleProgress = ArticleProgressPublic;

/** Keyed by article id. An article that the user never touched has no entry. */
export type ProgressByArticle = Readonly<Partial<Record<string, ArticleProgress>>>;

/** A list that the user can open: one category, or the bookmarks. */
export type ArticleCollection = Article['category'] | 'bookmarks';

/** An absolute value, so applying it twice changes nothing. */
export type ProgressChange =
  | { articleId: string; stepId: number; isDone: boolean; changedAt: string }
  | { articleId: string; bookmarked: boolean };
