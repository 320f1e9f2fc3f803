import type { QueuedMutation } from '@/lib/sync/mutations';

import type { Article, ArticleProgress, ProgressByArticle, ProgressChange } from './types';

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

function applyChangeToRow(row: ArticleProgress, change: ProgressChange): ArticleProgress {
  if ('bookmarked' in change) return { ...row, bookmarked: change.bookmarked };
  const otherStepIds = row.stepsDone.filter((stepId) => stepId !== change.stepId);
  const stepsDone = change.isDone ? [...otherStepIds, change.stepId] : otherStepIds;
  return { ...row, stepsDone, stepsChangedAt: change.changedAt };
}

export function applyProgressChange(
  rows: readonly ArticleProgress[],
  change: ProgressChange,
): ArticleProgress[] {
  const { articleId } = change;
  const row = rows.find((candidate) => candidate.articleId === articleId);
  const emptyRow = { articleId, stepsDone: [], bookmarked: false, stepsChangedAt: null };
  return [...rows.filter((other) => other !== row), applyChangeToRow(row ?? emptyRow, change)];
}

/** Applies those of `mutations` that concern an article. */
export function applyProgressMutations(
  rows: ArticleProgress[],
  mutations: readonly QueuedMutation[],
): ArticleProgress[] {
  return mutations.reduce(
    (result, { change, updatedAt }) =>
      'articleId' in change ? applyProgressChange(result, { ...change, changedAt: updatedAt }) : result,
    rows,
  );
}

export function indexProgress(rows: readonly ArticleProgress[]): ProgressByArticle {
  return Object.fromEntries(rows.map((row) => [row.articleId, row]));
}
