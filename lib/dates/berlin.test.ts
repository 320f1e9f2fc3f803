import { addCalendarDays, countDaysBetween, createBerlinInstant, getBerlinDate } from './berlin';

test('the date changes at midnight in Berlin', () => {
  expect(getBerlinDate('2027-12-31T23:30:00Z')).toBe('2028-01-01');
});

test('a time after the clock change uses summer time', () => {
  expect(createBerlinInstant('2027-03-29', '10:00').toISOString()).toBe('2027-03-29T08:00:00.000Z');
});

test('adding days crosses the end of a month', () => {
  expect(addCalendarDays('2027-02-27', 2)).toBe('2027-03-01');
});

test('the day count ignores the clock change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
