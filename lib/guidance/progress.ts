import type { Article, ProgressByArticle } from './types';

export function isStepDone(article: Article, stepId: number, progress: ProgressByArticle): boolean {
  return progress[article.id]?.stepsDone.includes(stepId) ?? false;
}

/** Ticks of steps that an editor has removed do not count. */
export function countDoneSteps(article: Article, progress: ProgressByArticle): number {
  return article.steps.filter((step) => isStepDone(article, step.n, progress)).length;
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
