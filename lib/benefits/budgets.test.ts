import { createExpense, createFacts, rules } from '@/test/benefitContent';
import vectors from '@/test/vectors/bridging-budget.json';

import { findBalance, getBudgetOverview } from './overview';

function settleBudgets(facts, expenses, today = '2027-01-10') {
  const { settlements, balances } = getBudgetOverview(rules, facts, expenses.map(createExpense), today);
  return {
    settlements,
    coveredCents: settlements.map(({ coveredCents }) => coveredCents),
    getBalance: (code) => findBalance(balances, code),
  };
}

test.each(vectors)(
  'bridging budget of $year at level $careLevel, case %#',
  ({ year, careLevel, expenses, expected }) => {
    const serviceDate = `${year}-06-01`;

    const result = settleBudgets(
      createFacts(careLevel),
      expenses.map((expense) => ({ ...expense, serviceDate })),
      serviceDate,
    );

    expect(result.coveredCents).toEqual(expected.coveredCents);
    expect(result.getBalance('bridging_amount').remainingCents).toBe(expected.remainingCents);
  },
);

test('the relief amount shows what is left until the end of the quarter', () => {
  const balance = settleBudgets(createFacts(2), [{ amountCents: 12000 }]).getBalance('relief_amount');

  expect(balance).toMatchObject({ limitCents: 39300, remainingCents: 27300, periodEnd: '2027-03-31' });
});

test('overspending is the own share', () => {
  const { settlements } = settleBudgets(createFacts(2), [{ amountCents: 45000 }]);

  expect(settlements[0]).toMatchObject({ coveredCents: 39300, ownShareCents: 5700 });
});

test('an unused relief amount does not carry over to the next quarter', () => {
  expect(
    settleBudgets(createFacts(2), [{ serviceDate: '2027-04-01', amountCents: 50000 }]).coveredCents,
  ).toEqual([39300]);
});

test('the relief amount of 2026 accrues from the month of the care level', () => {
  const facts = createFacts(2, { careLevelHistory: [{ careLevel: 2, startDate: '2026-03-15' }] });

  expect(settleBudgets(facts, [{ serviceDate: '2026-12-10', amountCents: 200000 }]).coveredCents).toEqual([
    131000,
  ]);
});

test.each([
  ['2026-06-30', 104800 + 78600],
  ['2026-07-01', 91700],
])('on %s the relief amount with the rest of 2025 covers %i cents', (serviceDate, expected) => {
  expect(settleBudgets(createFacts(2), [{ serviceDate, amountCents: 200000 }]).coveredCents).toEqual([
    expected,
  ]);
});

test('a receipt of 2024 is settled with the amount of 2024', () => {
  const facts = createFacts(2, { careLevelHistory: [{ careLevel: 2, startDate: '2024-11-01' }] });

  expect(settleBudgets(facts, [{ serviceDate: '2024-12-10', amountCents: 30000 }]).coveredCents).toEqual([
    25000,
  ]);
});

test('an expense of 2026 leaves the budget of 2027 untouched', () => {
  const result = settleBudgets(createFacts(2), [{ serviceDate: '2026-12-31' }]);

  expect(result.getBalance('relief_amount').remainingCents).toBe(39300);
});

test('a rise from level 1 does not grant the relief amount twice in a quarter', () => {
  const careLevelHistory = [
    { careLevel: 1, startDate: '2026-01-01' },
    { careLevel: 2, startDate: '2027-02-01' },
  ];
  const expenses = [{ benefitCode: 'relief_amount_transitional', amountCents: 30000 }];

  const result = settleBudgets(createFacts(2, { careLevelHistory }), expenses, '2027-02-10');

  expect(result.getBalance('relief_amount').remainingCents).toBe(9300);
});

test('each expense uses the level of its service date', () => {
  const careLevelHistory = [
    { careLevel: 2, startDate: '2027-01-01' },
    { careLevel: 3, startDate: '2027-02-01' },
  ];
  const expenses = ['2027-02-15', '2026-12-15', '2027-01-15'].map((serviceDate) => ({
    benefitCode: 'day_night_care',
    serviceDate,
    amountCents: 200000,
  }));

  expect(settleBudgets(createFacts(3, { careLevelHistory }), expenses).coveredCents).toEqual([
    0, 72100, 135700,
  ]);
});

describe('a close relative as substitute at level 3', () => {
  const expense = { benefitCode: 'substitute_care', substituteKind: 'close_relative', amountCents: 140000 };

  test('gets two months of the allowance', () => {
    expect(settleBudgets(createFacts(3), [expense]).coveredCents).toEqual([119800]);
  });

  test('gets proven expenses on top, up to the cap of the level', () => {
    const { settlements } = settleBudgets(createFacts(3), [{ ...expense, extraExpensesCents: 60000 }]);

    expect(settlements[0]).toMatchObject({ coveredCents: 165000, ownShareCents: 35000 });
  });

  test('has no cap of its own once less is left for everybody', () => {
    const expenses = [{ ...expense, substituteKind: 'professional' }];

    expect(
      settleBudgets(createFacts(3), expenses).getBalance('substitute_care').relativeRemainingCents,
    ).toBeNull();
  });

  test('leaves the rest of the cap to others', () => {
    const balance = settleBudgets(createFacts(3), [expense]).getBalance('substitute_care');

    expect(balance).toMatchObject({ remainingCents: 45200, relativeRemainingCents: 0 });
  });
});

test('Beihilfe halves the budget', () => {
  const result = settleBudgets(createFacts(2, { hasBeihilfe: true }), [{ amountCents: 45000 }]);

  expect(result.settlements[0]).toMatchObject({ coveredCents: 19650, ownShareCents: 5700 });
});

test('with Beihilfe the fund pays its share of each invoice', () => {
  const { settlements, getBalance } = settleBudgets(createFacts(2, { hasBeihilfe: true }), [
    { amountCents: 30000 },
  ]);

  expect(settlements[0]).toMatchObject({ coveredCents: 15000, ownShareCents: 0 });
  expect(getBalance('relief_amount').remainingCents).toBe(4650);
});

test.each([
  ['relief_amount_transitional', 2, 'relief_amount'],
  ['relief_amount', 1, 'relief_amount_transitional'],
])('an expense on %s follows a level corrected to %i', (benefitCode, careLevel, expectedCode) => {
  const result = settleBudgets(createFacts(careLevel), [{ benefitCode, amountCents: 12000 }]);

  expect(result.coveredCents).toEqual([12000]);
  expect(result.getBalance(expectedCode).remainingCents).toBe(27300);
});

test('an expense stays covered after a move into a care home', () => {
  const facts = createFacts(3, { livingSituation: 'facility' });

  expect(settleBudgets(facts, [{ amountCents: 12000 }]).coveredCents).toEqual([12000]);
});

test('an older receipt gets only what a claimed one has left', () => {
  const expenses = [
    { serviceDate: '2027-02-01', amountCents: 35000, isClaimed: true },
    { amountCents: 12000 },
  ];

  expect(settleBudgets(createFacts(2), expenses).coveredCents).toEqual([4300, 35000]);
});
