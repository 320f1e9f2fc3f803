import { createExpense, createFacts, rules } from '@/test/benefitContent';

import {
  findCombinedAllowanceCents,
  findDailyAllowance,
  findLevelChangeDate,
  findPartMonth,
} from './allowance';
import { getBudgetOverview } from './overview';

const TODAY = '2027-03-10';

function findPartMonthOf(...periods) {
  const careLevelHistory = periods.map(([careLevel, startDate]) => ({ careLevel, startDate }));
  return findPartMonth(rules, createFacts(0, { careLevelHistory }), TODAY);
}

test.each([
  [2, '2027-01-21', 11, 12723],
  [3, '2027-01-31', 1, 1997],
  [4, '2027-02-15', 14, 37333],
])('level %i from %s gives %i days and %i cents', (careLevel, startDate, dayCount, amountCents) => {
  expect(findPartMonthOf([careLevel, startDate])).toEqual({ startDate, dayCount, amountCents });
});

test.each([
  ['a start on the first', [[2, '2027-02-01']]],
  ['an unknown start', [[2, null]]],
  ['a start long ago', [[2, '2026-01-21']]],
  ['level 1', [[1, '2027-01-21']]],
  [
    'a rise from level 2',
    [
      [2, null],
      [3, '2027-01-21'],
    ],
  ],
])('%s has no part month', (_name, periods) => {
  expect(findPartMonthOf(...periods)).toBeNull();
});

test('half of the daily allowance continues during substitute or short-term care', () => {
  expect(findDailyAllowance(rules, createFacts(3), TODAY)).toEqual({ fullCents: 1997, reducedCents: 998 });
});

test.each([
  [false, 29950],
  [true, 14975],
])('a recorded care service lowers the allowance (Beihilfe: %s)', (hasBeihilfe, expected) => {
  const facts = createFacts(3, { hasBeihilfe });
  const expense = createExpense({ benefitCode: 'home_care_in_kind', serviceDate: TODAY, amountCents: 74850 });
  const { balances } = getBudgetOverview(rules, facts, [expense], TODAY);

  expect(findCombinedAllowanceCents(rules, facts, balances, TODAY)).toBe(expected);
});

test('a month in which the level changes has no combined allowance', () => {
  const facts = createFacts(0, { careLevelHistory: [{ careLevel: 3, startDate: '2027-03-05' }] });
  const expense = createExpense({ benefitCode: 'home_care_in_kind', serviceDate: TODAY, amountCents: 74850 });
  const { balances } = getBudgetOverview(rules, facts, [expense], TODAY);

  expect(findCombinedAllowanceCents(rules, facts, balances, TODAY)).toBeNull();
});

test.each([
  ['2027-03-05', '2027-03-05'],
  ['2027-03-01', null],
  ['2027-02-15', null],
])('a level from %s changes within the month on %s', (startDate, expected) => {
  const facts = createFacts(0, { careLevelHistory: [{ careLevel: 3, startDate }] });

  expect(findLevelChangeDate(facts, TODAY)).toBe(expected);
});
