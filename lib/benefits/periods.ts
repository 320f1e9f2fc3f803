import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Benefit } from './types';

const END_OF_PERIOD = { month: endOfMonth, quarter: endOfQuarter, year: endOfYear };

/** Returns the last day of the calendar period that holds `date`, or null if `period` does not recur. */
export function getPeriodEnd(period: Benefit['period'], date: string): string | null {
  if (period === null || period === 'once' || period === 'per_measure') return null;
  return formatISO(END_OF_PERIOD[period](parseISO(date)), { representation: 'date' });
}

/** `validFrom` is inclusive, `validTo` is exclusive, and a null `validTo` is open-ended. */
export function isValidOn(row: { validFrom: string; validTo: string | null }, date: string): boolean {
  return row.validFrom <= date && (row.validTo === null || date < row.validTo);
}
