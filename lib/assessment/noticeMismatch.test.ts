import { getRules, ruleSets } from '@/test/assessment/content';

import { findNoticeMismatch } from './noticeMismatch';

/** 57.5 points and level 3 under the rules of 2026; 45 points and level 2 under those of 2027. */
const MODULE_SUMS = [6, 6, 3, 19, 1, 4];

function findMismatch(decidedCareLevel, decidedPoints) {
  const { ruleSet } = getRules('rules_2026');
  return findNoticeMismatch(MODULE_SUMS, { decidedCareLevel, decidedPoints }, { ruleSet, ruleSets });
}

test.each([57.5, null])('a notice with the level of the sums and points=%s matches', (points) => {
  expect(findMismatch(3, points)).toBeNull();
});

test('a notice with a lower level is too low', () => {
  expect(findMismatch(2, 41.25)).toMatchObject({ isNoticeTooLow: true, matchesOtherRuleSet: false });
});

test('a notice that differs only in its points is not too low', () => {
  expect(findMismatch(3, 55)).toMatchObject({ isNoticeTooLow: false });
});

test('a notice that was calculated with another rule set is recognised', () => {
  expect(findMismatch(2, 45)).toMatchObject({ matchesOtherRuleSet: true });
});
