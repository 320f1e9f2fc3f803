import { convertCaseToAnswers, createAnswers } from '@/test/assessment/cases';
import { getRules, modules, ruleSets } from '@/test/assessment/content';
import answerCases from '@/test/vectors/care-level-answers.json';
import sumCases from '@/test/vectors/care-level-sums.json';

import { EMPTY_ANSWERS } from './answers';
import { getRuleSet, listCriteria } from './instrument';
import { scoreAnswers, scoreModuleSums } from './scoring';

const rules = getRules();
const createExactRange = (value) => ({ min: value, max: value });

test.each(sumCases)('scores the sums $moduleSums under $ruleSet', ({ ruleSet, moduleSums, expected }) => {
  expect(scoreModuleSums(getRules(ruleSet).ruleSet, moduleSums)).toEqual(expected);
});

test.each(answerCases)('scores the answers of "$name"', (answerCase) => {
  const score = scoreAnswers(getRules(answerCase.ruleSet), convertCaseToAnswers(answerCase));

  expect(score.modules.map(({ sum }) => sum)).toEqual(answerCase.expected.moduleSums.map(createExactRange));
  expect(score.totalPoints).toEqual(createExactRange(answerCase.expected.totalPoints));
  expect(score.careLevel).toEqual(createExactRange(answerCase.expected.careLevel));
});

test('the instrument has 64 criteria', () => {
  expect(listCriteria(modules)).toHaveLength(64);
});

test('no answers span the statutory range of every module', () => {
  const score = scoreAnswers(rules, EMPTY_ANSWERS);

  expect(score.modules.map(({ sum }) => sum.max)).toEqual([15, 33, 65, 54, 15, 18]);
  expect(score.totalPoints).toEqual({ min: 0, max: 100 });
});

test.each([
  ['2026-12-31', 'rules_2026'],
  ['2027-01-01', 'rules_2027'],
])('an application of %s uses %s', (applicationDate, expectedCode) => {
  expect(getRuleSet(ruleSets, applicationDate).code).toBe(expectedCode);
});

test.each([
  ['5.1', { perDay: 3, perWeek: 2, perMonth: 3 }, 2],
  ['5.1', { perDay: 8 }, 2],
  ['5.1', { perDay: 8, perMonth: 1 }, 3],
  ['5.8', { perMonth: 4 }, 0],
  ['5.13', { perMonth: 4 }, 0],
  ['5.13', { perWeek: 2 }, 2],
  ['5.15', { perWeek: 7 }, 6],
])('criterion %s at %j gives module 5 a sum of %d', (criterionNumber, frequency, expectedSum) => {
  const score = scoreAnswers(rules, createAnswers({ [criterionNumber]: frequency }));

  expect(score.modules[4].sum).toEqual(createExactRange(expectedSum));
});

test('an unknown answer gives a range of levels', () => {
  const answers = createAnswers({ '4.8': 'unknown', '4.4': 3, '5.1': { perDay: 1 } });

  expect(scoreAnswers(rules, answers).careLevel).toEqual({ min: 0, max: 1 });
});

test('a ticked behaviour with an unknown frequency scores at least one point', () => {
  expect(scoreAnswers(rules, createAnswers({ '3.2': 'unknown_frequency' })).modules[2].sum).toEqual({
    min: 1,
    max: 5,
  });
});

test('an unknown incontinence condition leaves its criterion open', () => {
  const answers = createAnswers({}, { urinary_incontinence: 'unknown' });

  expect(scoreAnswers(rules, answers).modules[3].sum).toEqual({ min: 0, max: 3 });
});

test('the special need constellation gives level 5 below 90 points', () => {
  const answers = createAnswers({ '1.5': 3 }, { special_need: true });

  expect(scoreAnswers(rules, answers).careLevel).toEqual(createExactRange(5));
});

test('the special need constellation lapses when its trigger answer is changed', () => {
  const answers = createAnswers({ '1.5': 1 }, { special_need: true });

  expect(scoreAnswers(rules, answers).careLevel).toEqual(createExactRange(0));
});
