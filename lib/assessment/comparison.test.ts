import fc from 'fast-check';

import {
  answerCaseArbitrary,
  convertCaseToAnswers,
  createAnswers,
  createReport,
} from '@/test/assessment/cases';
import { getRules } from '@/test/assessment/content';

import { EMPTY_ANSWERS } from './answers';
import {
  applyDifferences,
  findDecisiveDifferences,
  listDifferences,
  listDifferingModules,
  prefillReportAnswers,
} from './comparison';
import { scoreModuleSums } from './scoring';

const rules = getRules('rules_2026');
const SHARED = {
  '4.8': 2,
  '4.10': 2,
  '4.1': 2,
  '4.3': 2,
  '2.3': 3,
  '2.4': 3,
  '5.1': { perDay: 2 },
  '1.3': 2,
  '6.2': 1,
};
const report = createReport(rules, createAnswers({ ...SHARED, '4.4': 1, '4.6': 1, '1.5': 2 }));
const ownAnswers = createAnswers({ ...SHARED, '4.4': 2, '4.6': 2, '4.7': 1, '1.5': 3 });

const listNumbers = (differences) => differences.map(({ criterion }) => criterion.number);

function findDecisive(answers, assessorReport = report) {
  return findDecisiveDifferences(rules, assessorReport, listDifferences(rules, answers, assessorReport));
}

test('only modules with another sum need their criteria entered', () => {
  expect(listDifferingModules(rules, ownAnswers, report.moduleSums).map(({ number }) => number)).toEqual([
    1, 4,
  ]);
});

test('differences are listed in the order of the report', () => {
  expect(listNumbers(listDifferences(rules, ownAnswers, report))).toEqual(['1.5', '4.4', '4.6', '4.7']);
});

test('the decisive differences are those that carry a module into its next range', () => {
  const outcome = findDecisive(ownAnswers);

  expect(listNumbers(outcome.differences)).toEqual(['4.4', '4.6', '4.7']);
  expect(outcome).toMatchObject({ totalPoints: 51.25, careLevel: 3 });
});

test('there are no decisive differences when all together keep the level', () => {
  expect(findDecisive(createAnswers({ ...SHARED, '4.4': 2, '4.6': 2, '1.5': 3 }))).toBeNull();
});

test('an unknown answer is never a difference', () => {
  const answers = createAnswers({ ...SHARED, '4.4': 'unknown', '4.6': 1, '1.5': 2 });

  expect(listDifferences(rules, answers, report)).toEqual([]);
});

test('an answer to 4.11 is no difference without incontinence', () => {
  const answers = createAnswers({ ...SHARED, '4.4': 2, '4.6': 1, '1.5': 2, '4.11': 3 });

  expect(listNumbers(listDifferences(rules, answers, report))).toEqual(['4.4']);
});

test('complete tube feeding scores lower than the partial feeding in a report', () => {
  const tubeReport = createReport(rules, createAnswers({ '4.13': 1 }));

  expect(listDifferences(rules, createAnswers({ '4.13': 2 }), tubeReport)[0].scoreGain).toBe(-3);
});

test('prefilling keeps what was entered from the report', () => {
  const entered = { ...EMPTY_ANSWERS, criteria: { '1.5': 0 } };

  expect(prefillReportAnswers(entered, rules.modules[0], ownAnswers).criteria).toMatchObject({
    '1.3': 2,
    '1.5': 0,
  });
});

test('no smaller subset than the decisive differences raises the level', () => {
  const listSubsets = (items) =>
    items.reduce((all, item) => [...all, ...all.map((subset) => [...subset, item])], [[]]);

  fc.assert(
    fc.property(
      answerCaseArbitrary,
      answerCaseArbitrary,
      fc.infiniteStream(fc.nat()),
      (ownCase, reportCase, sortKeys) => {
        const caseReport = createReport(rules, convertCaseToAnswers(reportCase));
        const differences = listDifferences(rules, convertCaseToAnswers(ownCase), caseReport)
          .map((difference) => ({ difference, sortKey: sortKeys.next().value }))
          .sort((first, second) => first.sortKey - second.sortKey)
          .slice(0, 7)
          .map(({ difference }) => difference);
        const reportLevel = scoreModuleSums(rules.ruleSet, caseReport.moduleSums).careLevel;
        const raisingSizes = listSubsets(differences)
          .filter((subset) => applyDifferences(rules, caseReport, subset).careLevel > reportLevel)
          .map((subset) => subset.length);

        const outcome = findDecisiveDifferences(rules, caseReport, differences);

        expect(outcome?.differences.length ?? Infinity).toBe(Math.min(...raisingSizes));
      },
    ),
    { seed: 2027, numRuns: 60, unbiased: true },
  );
});
