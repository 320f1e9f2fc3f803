import { createAnswers, createReport } from '@/test/assessment/cases';
import { getRules } from '@/test/assessment/content';

import { compareWithReport } from './comparison';
import { chooseComparisonAction } from './comparisonAction';

const rules = getRules();
const ownAnswers = createAnswers({ '4.8': 3, '4.9': 3, '4.10': 3, '4.4': 3, '4.5': 3 });
const equalReport = createReport(rules, ownAnswers);
const lowerReport = createReport(rules, createAnswers({ '4.8': 3 }));
/** The lower sum was entered, but the prefilled answers were left unchanged. */
const inconsistentReport = { moduleSums: lowerReport.moduleSums, answers: ownAnswers };
const TOO_LOW = { isNoticeTooLow: true };

test.each([
  ['decisive differences', lowerReport, {}, 'writeReasons'],
  ['decisive differences with private insurance', lowerReport, { isPrivatelyInsured: true }, 'findAdvice'],
  ['a notice below its own report', equalReport, { mismatch: TOO_LOW }, 'writeObjection'],
  [
    'such a notice after the deadline',
    equalReport,
    { mismatch: TOO_LOW, stage: 'objectionMissed' },
    'findAdvice',
  ],
  ['any other mismatch', equalReport, { mismatch: { isNoticeTooLow: false } }, 'findAdvice'],
  ['criteria that do not add up to the sum', inconsistentReport, {}, 'checkModule'],
  ['a report that agrees', equalReport, {}, 'finish'],
])('%s', (_title, report, situation, expectedAction) => {
  const comparison = compareWithReport(rules, ownAnswers, report);

  const action = chooseComparisonAction({
    comparison,
    mismatch: null,
    stage: 'decided',
    isPrivatelyInsured: false,
    ...situation,
  });

  expect(action).toBe(expectedAction);
});
