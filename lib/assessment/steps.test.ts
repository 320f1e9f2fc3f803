import fc from 'fast-check';

import { answerCaseArbitrary, convertCaseToAnswers, createAnswers } from '@/test/assessment/cases';
import { getRules } from '@/test/assessment/content';
import { simulateQuestionnaire } from '@/test/assessment/simulateQuestionnaire';
import answerCases from '@/test/vectors/care-level-answers.json';

import { countUnanswered } from './answers';
import { listCriteria } from './instrument';
import { scoreAnswers } from './scoring';

const rules = getRules();
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 150, unbiased: true };

test.each(answerCases)('the short questionnaire settles the level of "$name"', (answerCase) => {
  const caseRules = getRules(answerCase.ruleSet);

  const { answers } = simulateQuestionnaire(caseRules, convertCaseToAnswers(answerCase));

  const { careLevel } = answerCase.expected;
  expect(scoreAnswers(caseRules, answers).careLevel).toEqual({ min: careLevel, max: careLevel });
});

test('the short questionnaire always gives the level of all 64 answers', () => {
  fc.assert(
    fc.property(answerCaseArbitrary, (answerCase) => {
      const caseRules = getRules(answerCase.ruleSet);
      const fullAnswers = convertCaseToAnswers(answerCase);

      const { answers } = simulateQuestionnaire(caseRules, fullAnswers);

      expect(scoreAnswers(caseRules, answers).careLevel).toEqual(
        scoreAnswers(caseRules, fullAnswers).careLevel,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('postponing never widens the range of levels that unknown answers give', () => {
  const choiceNumbers = listCriteria(rules.modules.filter((module) => !module.checklist)).map(
    ({ number }) => number,
  );

  fc.assert(
    fc.property(
      answerCaseArbitrary,
      fc.subarray(choiceNumbers, { maxLength: 6 }),
      (answerCase, unknownNumbers) => {
        const unknownAnswers = Object.fromEntries(unknownNumbers.map((number) => [number, 'unknown']));
        const fullAnswers = convertCaseToAnswers({
          ...answerCase,
          answers: { ...answerCase.answers, ...unknownAnswers },
        });

        const { answers } = simulateQuestionnaire(rules, fullAnswers);

        expect(scoreAnswers(rules, answers).careLevel).toEqual(scoreAnswers(rules, fullAnswers).careLevel);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the scope "all" leaves no criterion unanswered', () => {
  const { answers } = simulateQuestionnaire(rules, convertCaseToAnswers(answerCases.at(-1)), 'all');

  expect(countUnanswered(rules.modules, answers)).toBe(0);
});

test('a person who needs no help sees one screen per module', () => {
  expect(simulateQuestionnaire(rules, createAnswers(), 'all').steps).toHaveLength(6);
});

test('a checklist asks the frequency only of ticked items', () => {
  const { steps } = simulateQuestionnaire(rules, createAnswers({ '3.2': 2 }), 'all');

  expect(steps.filter(({ moduleNumber }) => moduleNumber === 3)).toEqual([
    { kind: 'checklist', moduleNumber: 3 },
    { kind: 'criterion', moduleNumber: 3, criterionNumber: '3.2' },
  ]);
});

test('module 2 is postponed once module 3 has the most points', () => {
  const { steps } = simulateQuestionnaire(rules, createAnswers({ '3.1': 3, '3.2': 3, '2.1': 1, '4.8': 2 }));

  expect(steps.map(({ moduleNumber }) => moduleNumber)).not.toContain(2);
});

test('the special need constellation ends the questionnaire', () => {
  const { steps } = simulateQuestionnaire(
    rules,
    createAnswers({ '1.3': 3, '1.5': 3 }, { special_need: true }),
  );

  expect(steps.at(-1)).toEqual({ kind: 'special_need', moduleNumber: 1 });
});
