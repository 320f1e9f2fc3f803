import { createExpense, createFacts, rules } from '@/test/benefitContent';

import { getBudgetOverview } from './overview';
import { listBudgetReminders, listLapses, listTrackingReminders } from './reminders';

const TODAY = '2027-01-10';

function getReminderIds({ expenses = [], trackings = [] }) {
  const data = { rules, facts: createFacts(2), expenses: expenses.map(createExpense), trackings };
  return listBudgetReminders('p', data, TODAY).map(({ id }) => id);
}

test('unused money gives reminders for this quarter, the next one and the year', () => {
  expect(getReminderIds({})).toEqual([
    'lapse/p/relief_amount/2027-03-31',
    'lapse/p/bridging_amount/2027-12-31',
    'lapse/p/relief_amount/2027-06-30',
  ]);
});

test('a used-up quarter gives no reminder', () => {
  expect(getReminderIds({ expenses: [{ amountCents: 39300 }] })).not.toContain(
    'lapse/p/relief_amount/2027-03-31',
  );
});

test('the status "used" silences only its own quarter', () => {
  const trackings = [{ benefitCode: 'relief_amount', status: 'used', statusSetOn: TODAY, remindAt: null }];

  expect(getReminderIds({ trackings })).toEqual([
    'lapse/p/bridging_amount/2027-12-31',
    'lapse/p/relief_amount/2027-06-30',
  ]);
});

test('unclaimed substitute care gives a reminder of its deadline', () => {
  const expenses = [{ benefitCode: 'substitute_care', serviceDate: '2026-08-01' }];

  expect(getReminderIds({ expenses })).toContain('claim/p/2027-12-31');
});

test.each([
  ['2027-02-28', 'suggestion'],
  ['2027-03-01', 'upcoming'],
  ['2027-03-21', 'urgent'],
])('on %s the rest of the quarter has the priority %s', (date, expected) => {
  const { balances } = getBudgetOverview(rules, createFacts(2), [], date);

  expect(listLapses(balances, [], date)[0].priority).toBe(expected);
});

test('a chosen date gives a reminder that opens its benefit', () => {
  const trackings = [
    { benefitCode: 'day_night_care', status: 'open', statusSetOn: TODAY, remindAt: '2027-02-01' },
    { benefitCode: 'care_allowance', status: 'granted', statusSetOn: TODAY, remindAt: null },
  ];

  expect(listTrackingReminders('p', trackings)).toMatchObject([
    { dueOn: '2027-02-01', target: { screen: 'Benefit', params: { code: 'day_night_care' } } },
  ]);
});
