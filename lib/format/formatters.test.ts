import { formatDate, formatEuro, formatEuroInput, formatNumber } from './formatters';

test.each([
  [149700, 'de', '1.497\u00a0€'],
  [20751, 'de', '207,51\u00a0€'],
  [1250, 'de', '12,50\u00a0€'],
  [149700, 'en', '€1,497'],
  [1250, 'en', '€12.50'],
])('%i cents in %s are written as %s', (cents, language, expected) => {
  expect(formatEuro(cents, language)).toBe(expected);
});

test('an amount field has no thousands separator', () => {
  expect(formatEuroInput(123450)).toBe('1234,50');
});

test.each([
  ['de', 'Montag, 25.\u00a0Januar'],
  ['en', 'Monday, 25\u00a0January'],
])('a date in %s is written as %s', (language, expected) => {
  expect(formatDate('2027-01-25', language, 'weekdayDayMonth')).toBe(expected);
});

test('German points have a decimal comma', () => {
  expect(formatNumber(41.25, 'de')).toBe('41,25');
});
