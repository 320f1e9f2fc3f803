import { readArticle } from '@/test/articles';

import {
  applyProgressChange,
  countDoneSteps,
  findArticleToContinue,
  indexProgress,
  isStepDone,
} from './progress';
import type { Article, ArticleProgress, ProgressChange } from './types';

const washing = readArticle('washing');
const guilt = readArticle('guilt');

function createTick(
  article: Article,
  stepId: number,
  { isDone = true, changedAt = '2027-01-10T09:00:00Z' } = {},
) {
  return { articleId: article.id, stepId, isDone, changedAt };
}

function createProgress(...changes: ProgressChange[]) {
  return indexProgress(changes.reduce<ArticleProgress[]>(applyProgressChange, []));
}

test('a repeated tick counts once', () => {
  expect(createProgress(createTick(washing, 2), createTick(washing, 2))[washing.id]?.stepsDone).toEqual([2]);
});

test('the later of a tick and an untick wins', () => {
  const progress = createProgress(createTick(washing, 2), createTick(washing, 2, { isDone: false }));

  expect(isStepDone(washing, 2, progress)).toBe(false);
});

test('a bookmark keeps the ticks', () => {
  const progress = createProgress(createTick(washing, 2), { articleId: washing.id, bookmarked: true });

  expect(progress[washing.id]).toMatchObject({ stepsDone: [2], bookmarked: true });
});

test('the tick of a removed step does not pass to the step in its position', () => {
  const editedArticle = { ...washing, steps: washing.steps.filter((step) => step.n !== 2) };

  expect(countDoneSteps(editedArticle, createProgress(createTick(washing, 2)))).toBe(0);
});

test('the article to continue is the one ticked last', () => {
  const progress = createProgress(
    createTick(washing, 1),
    createTick(guilt, 1, { changedAt: '2027-01-10T09:00:00.5Z' }),
  );

  expect(findArticleToContinue([washing, guilt], progress)).toBe(guilt);
});

test('a finished article is not offered to continue', () => {
  const progress = createProgress(...washing.steps.map((step) => createTick(washing, step.n)));

  expect(findArticleToContinue([washing, guilt], progress)).toBeUndefined();
});
