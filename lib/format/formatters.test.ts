import { formatDate, formatEuro, formatNumber } from './formatters';

test.each([
  [149700, '1.497\u00a0€'],
  [20751, '207,51\u00a0€'],
  [1250, '12,50\u00a0€'],
])('%i cents are written as %s', (cents, expected) => {
  expect(formatEuro(cents)).toBe(expected);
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
