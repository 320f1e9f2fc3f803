import { createAnswers } from '@/test/assessment/cases';
import { getRules } from '@/test/assessment/content';

import { listAnswersToReview } from './review';

function listReviewItems(criteria) {
  return listAnswersToReview(getRules(), createAnswers(criteria)).map(({ criterion, reason }) => [
    criterion.number,
    reason,
  ]);
}

test('an unknown answer is to be reviewed', () => {
  expect(listReviewItems({ '1.1': 'unknown' })).toEqual([['1.1', 'unknown']]);
});

test('an answer is borderline when its neighbouring option gives another level', () => {
  expect(listReviewItems({ '4.8': 3, '4.4': 1 })).toEqual([
    ['4.4', 'borderline'],
    ['4.8', 'borderline'],
  ]);
});

test('answers far from a threshold need no review', () => {
  expect(listReviewItems({ '4.8': 3, '4.9': 3, '4.4': 2 })).toEqual([]);
});
