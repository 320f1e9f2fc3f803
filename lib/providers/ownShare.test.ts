import { listEntitlements } from '@/lib/benefits/entitlements';
import { getBudgetOverview } from '@/lib/benefits/overview';
import { createExpense, createFacts, rules } from '@/test/benefitContent';

import { estimateOwnShare, findReimbursingBenefit } from './ownShare';

const TODAY = '2027-01-10';
const DAY_CARE = {
  priceCents: 9700,
  privateShareCents: 1900,
  benefitCodes: ['day_night_care', 'relief_amount'],
};
const BODY_CARE = { priceCents: 4000, privateShareCents: 0, benefitCodes: ['home_care_in_kind'] };
const HOUSEHOLD_HELP = { ...BODY_CARE, benefitCodes: ['relief_amount', 'in_kind_conversion'] };

function createFunding(careLevel, { expenses = [], ...factOverrides } = {}) {
  const facts = createFacts(careLevel, factOverrides);
  return {
    rules,
    today: TODAY,
    facts,
    entitlements: listEntitlements(rules, facts, TODAY),
    balances: getBudgetOverview(rules, facts, expenses, TODAY).balances,
  };
}

test('within the budget the family pays only the private part', () => {
  expect(estimateOwnShare(DAY_CARE, 8, createFunding(2))).toMatchObject({
    totalCents: 77600,
    coveredCents: 62400,
    ownShareCents: 15200,
    excessCents: 0,
    allowanceLossCents: 0,
  });
});

test('costs above the ceiling are added to the own share', () => {
  expect(estimateOwnShare(DAY_CARE, 12, createFunding(2))).toMatchObject({
    coveredCents: 72100,
    excessCents: 21500,
    ownShareCents: 44300,
  });
});

test('the relief amount shows its rest and is not deducted', () => {
  const funding = createFunding(2, { expenses: [createExpense({ amountCents: 12000 })] });

  expect(estimateOwnShare(HOUSEHOLD_HELP, 8, funding)).toMatchObject({
    ownShareCents: 32000,
    relief: { availableCents: 27300 },
    conversion: { availableCents: 31840 },
  });
});

test('recorded expenses lower what the main benefit covers', () => {
  const expenses = [createExpense({ benefitCode: 'substitute_care', amountCents: 100000 })];
  const offer = { ...BODY_CARE, benefitCodes: ['substitute_care'] };

  expect(estimateOwnShare(offer, 8, createFunding(2, { expenses })).coveredCents).toBe(10000);
});

test('a care service lowers the care allowance', () => {
  expect(estimateOwnShare(BODY_CARE, 8, createFunding(2)).allowanceLossCents).toBe(34700 - 20751);
});

test.each([
  ['without a care level', createFunding(0)],
  [
    'at a care level 1 granted in 2027',
    createFunding(1, { careLevelHistory: [{ careLevel: 1, startDate: TODAY }] }),
  ],
  ['in a facility', createFunding(3, { livingSituation: 'facility' })],
])('%s the family pays all of day care', (_, funding) => {
  expect(estimateOwnShare(DAY_CARE, 8, funding)).toMatchObject({
    ownShareCents: 77600,
    relief: undefined,
    missingBenefit: { code: 'day_night_care' },
  });
});

test('only a care level 1 held in 2026 can spend the relief amount on body care', () => {
  expect(estimateOwnShare(BODY_CARE, 4, createFunding(1)).relief?.availableCents).toBe(39300);
  expect(estimateOwnShare(BODY_CARE, 4, createFunding(2)).relief).toBeUndefined();
});

test('with Beihilfe the fund pays half', () => {
  expect(estimateOwnShare(DAY_CARE, 8, createFunding(2, { hasBeihilfe: true })).coveredCents).toBe(31200);
});

test.each([
  [12000, 1200],
  [89000, 2500],
])('a technical aid for %i cents has a co-payment of %i cents', (priceCents, expectedCents) => {
  const offer = { priceCents, privateShareCents: 0, benefitCodes: ['technical_aids'] };

  expect(estimateOwnShare(offer, 1, createFunding(1)).ownShareCents).toBe(expectedCents);
});

test.each([
  ['2009-01-11', 0],
  ['2009-01-10', 2500],
  [null, 2500],
])('with the birth date %s a technical aid has a co-payment of %i cents', (birthDate, expectedCents) => {
  const offer = { priceCents: 89000, privateShareCents: 0, benefitCodes: ['technical_aids'] };

  expect(estimateOwnShare(offer, 1, createFunding(3, { birthDate })).ownShareCents).toBe(expectedCents);
});

test('a care level 1 without a start date asks for the date instead of denying the relief amount', () => {
  const funding = createFunding(1, { careLevelHistory: [{ careLevel: 1, startDate: null }] });

  expect(estimateOwnShare(HOUSEHOLD_HELP, 4, funding)).toMatchObject({
    missingBenefit: undefined,
    undecided: { missingFact: 'careLevelStartDate' },
  });
});

test('an offer without benefits is paid in full and names no missing claim', () => {
  expect(estimateOwnShare({ ...BODY_CARE, benefitCodes: [] }, 2, createFunding(5))).toMatchObject({
    ownShareCents: 8000,
    missingBenefit: undefined,
  });
});

test.each([
  [2, 'relief_amount'],
  [0, undefined],
])('at care level %i paid household help is reimbursed from %s', (careLevel, expectedCode) => {
  expect(findReimbursingBenefit(HOUSEHOLD_HELP, createFunding(careLevel))?.code).toBe(expectedCode);
});
