import { getPeriodEnd } from '@/lib/benefits/periods';

/** § 33(1) SGB XI: an application that arrives by the month's end can cover the whole month. */
export function getApplyByDate(today: string): string {
  return getPeriodEnd('month', today) ?? today;
}
