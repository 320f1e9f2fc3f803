import { countDaysBetween } from '@/lib/dates/berlin';

import { useFormat } from './useFormat';
import { useToday } from './useToday';

const NEAR_DAY_COUNT = 120;

export type NearDateFormatter = (date: string, options?: { hasWeekday: boolean }) => string;

/** Returns a function that formats a date, without its year if it lies within a few months of today. */
export function useNearDateFormatter(): NearDateFormatter {
  const { formatDate } = useFormat();
  const today = useToday();

  return (date, options) => {
    const isNear = Math.abs(countDaysBetween(today, date)) <= NEAR_DAY_COUNT;
    if (options?.hasWeekday) return formatDate(date, isNear ? 'weekdayDayMonth' : 'full');
    return formatDate(date, isNear ? 'dayMonth' : 'long');
  };
}
