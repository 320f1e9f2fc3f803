import { refreshExpenseValues } from './expenses';

const TYPED_PERIOD = { expenseId: null, startDate: '2027-01-02', amountCents: 1000 };
const LETTER = {
  letterType: 'substitute_care_claim',
  values: {
    substituteAddress: 'Am Park 3',
    periods: [
      { expenseId: 'expense-1', startDate: '2027-01-05', hoursPerDay: 4, amountCents: 5000 },
      TYPED_PERIOD,
    ],
  },
};

test('a changed expense replaces its amount and keeps what was typed into the letter', () => {
  const expenses = [{ id: 'expense-1', serviceDate: '2027-01-05', amountCents: 6000, extraExpensesCents: 0 }];
  const claim = { letterType: LETTER.letterType, benefit: { code: 'substitute_care' }, expenses };

  expect(refreshExpenseValues(LETTER, [claim])).toMatchObject({
    substituteAddress: 'Am Park 3',
    periods: [{ hoursPerDay: 4, amountCents: 6000 }, TYPED_PERIOD],
  });
});

test('a deleted expense leaves the list', () => {
  expect(refreshExpenseValues(LETTER, []).periods).toEqual([TYPED_PERIOD]);
});
