import type { Article, ProgressByArticle } from './types';

/** Ticks of steps that an editor has removed do not count. */
export function countDoneSteps(article: Article, progress: ProgressByArticle): number {
  const stepsDone = progress[article.id]?.stepsDone ?? [];
  return article.steps.filter((step) => stepsDone.includes(step.n)).length;
}

export function isFinished(article: Article, progress: ProgressByArticle): boolean {
  return article.steps.length > 0 && countDoneSteps(article, progress) === article.steps.length;
}

/** Returns the started, unfinished article whose steps changed last. */
export function findArticleToContinue(
  articles: readonly Article[],
  progress: ProgressByArticle,
): Article | undefined {
  const getChangeTime = (article: Article) => new Date(progress[article.id]?.stepsChangedAt ?? 0).getTime();
  return articles
    .filter((article) => countDoneSteps(article, progress) > 0 && !isFinished(article, progress))
    .sort((first, second) => getChangeTime(second) - getChangeTime(first))[0];
}
