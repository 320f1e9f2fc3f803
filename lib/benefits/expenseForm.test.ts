import { createExpense, createFacts, rules } from '@/test/benefitContent';

import { createExpenseSchema, getExpenseFormValues, listRecentProviders } from './expenseForm';

const schema = createExpenseSchema(rules, createFacts(2));

function parseForm(values) {
  return schema.safeParse({ ...getExpenseFormValues(createExpense()), ...values });
}

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') }));
afterAll(() => jest.useRealTimers());

test('the form values of an expense parse to the same expense', () => {
  const expense = createExpense({ amountCents: 123456, serviceType: 'day_night_care' });

  expect(expense).toMatchObject(schema.parse(getExpenseFormValues(expense)));
});

test.each([
  [{ amountCents: '0' }, 'amountCents', 'invalid_amount'],
  [{ providerName: ' ' }, 'providerName', 'required'],
  [{ serviceDate: '11.01.2027' }, 'serviceDate', 'date_in_future'],
  [{ serviceDate: '30.04.2025' }, 'serviceDate', 'no_entitlement_on_date'],
  [{ benefitCode: 'substitute_care' }, 'substituteKind', 'required'],
])('%j is refused at %s with %s', (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});

test('a receipt of 2026 at level 1 is saved on the relief amount of that year', () => {
  const expense = createExpense({ benefitCode: 'relief_amount_transitional', serviceDate: '2026-12-15' });

  const result = createExpenseSchema(rules, createFacts(1)).parse(getExpenseFormValues(expense));

  expect(result.benefitCode).toBe('relief_amount');
});

test('answers for another benefit are dropped', () => {
  const values = {
    benefitCode: 'day_night_care',
    substituteKind: 'close_relative',
    extraExpensesCents: '20',
  };

  expect(parseForm(values).data).toMatchObject({
    serviceType: null,
    substituteKind: null,
    extraExpensesCents: 0,
  });
});

test('recent providers are distinct and newest first', () => {
  const expenses = ['A', 'B', 'A'].map((providerName) => createExpense({ providerName }));

  expect(listRecentProviders(expenses, 'relief_amount').map(({ providerName }) => providerName)).toEqual([
    'A',
    'B',
  ]);
});
