import type { Benefit } from './types';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

/** Returns the last day of the calendar period that holds `date`, or null if `period` does not recur. */
export function getPeriodEnd(period: Benefit['period'], date: string): string | null {
  if (period === null || period === 'once' || period === 'per_measure') return null;
  const monthCount = MONTH_COUNTS[period];
  const year = date.slice(0, 4);
  const lastMonth = Math.ceil(Number(date.slice(5, 7)) / monthCount) * monthCount;
  // Day 0 of the following month is the last day of `lastMonth`.
  const lastDay = new Date(Date.UTC(Number(year), lastMonth, 0)).getUTCDate();
  return `${year}-${String(lastMonth).padStart(2, '0')}-${lastDay}`;
}

/** `validFrom` is inclusive, `validTo` is exclusive, and a null `validTo` is open-ended. */
export function isValidOn(row: { validFrom: string; validTo: string | null }, date: string): boolean {
  return row.validFrom <= date && (row.validTo === null || date < row.validTo);
}
