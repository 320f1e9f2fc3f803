import { createExpense, createFacts, rules } from '@/test/benefitContent';

import { getClaimStatus, getLetterPrefill } from './claims';
import { getBudgetOverview } from './overview';
import { getClaimPriority } from './reminders';

const SUBSTITUTE = {
  benefitCode: 'substitute_care',
  providerName: 'Frau Berg',
  substituteKind: 'other_private',
};

function getClaims(expenses) {
  return getBudgetOverview(rules, createFacts(3), expenses.map(createExpense), '2027-05-01').claims;
}

test('unclaimed receipts form one claim per quarter', () => {
  const claims = getClaims([{}, { serviceDate: '2027-03-31' }, { serviceDate: '2027-04-01' }]);

  expect(claims.map(({ coveredCents }) => coveredCents)).toEqual([24000, 12000]);
});

test('claimed and provider-billed expenses form no claim', () => {
  expect(getClaims([{ isClaimed: true }, { benefitCode: 'day_night_care' }])).toEqual([]);
});

test('a receipt for a used-up budget forms no claim', () => {
  expect(getClaims([{ amountCents: 39300, isClaimed: true }, { serviceDate: '2027-02-01' }])).toEqual([]);
});

test('each substitute gets a claim of their own', () => {
  expect(getClaims([SUBSTITUTE, SUBSTITUTE, { ...SUBSTITUTE, providerName: 'Jonas' }])).toHaveLength(2);
});

test('substitute care is due by the end of the following year', () => {
  expect(getClaims([{ ...SUBSTITUTE, serviceDate: '2026-08-01' }])[0].dueOn).toBe('2027-12-31');
});

test('substitute care past its deadline forms no claim', () => {
  expect(getClaims([{ ...SUBSTITUTE, serviceDate: '2025-08-01' }])).toEqual([]);
});

test.each([
  ['2025-08-01', 'expired'],
  ['2026-08-01', 'unclaimed'],
])('substitute care of %s is %s', (serviceDate, expected) => {
  const expenses = [createExpense({ ...SUBSTITUTE, serviceDate })];

  const { settlements, claims } = getBudgetOverview(rules, createFacts(3), expenses, '2027-05-01');

  expect(getClaimStatus(settlements[0], claims)).toBe(expected);
});

test.each([
  ['2027-05-01', null],
  ['2028-05-01', '2029-12-31'],
])('on %s a relief receipt of 2025 has the due date %s', (today, expected) => {
  const expenses = [createExpense({ serviceDate: '2025-08-01' })];

  expect(getBudgetOverview(rules, createFacts(3), expenses, today).claims[0].dueOn).toBe(expected);
});

test('the prefill for substitute care names the substitute and each expense', () => {
  const [claim] = getClaims([{ ...SUBSTITUTE, id: 'expense-1' }]);

  expect(getLetterPrefill(claim)).toMatchObject({
    substituteName: 'Frau Berg',
    substituteKind: 'other_private',
    periods: [{ expenseId: 'expense-1', startDate: '2027-01-07', amountCents: 12000 }],
  });
});

test.each([
  ['2027-11-30', 'upcoming'],
  ['2027-12-10', 'urgent'],
])('on %s a claim that expires with the year has the priority %s', (today, expected) => {
  const [claim] = getClaims([{ ...SUBSTITUTE, serviceDate: '2026-08-01' }]);

  expect(getClaimPriority(claim, today)).toBe(expected);
});
