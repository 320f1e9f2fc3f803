/** The months and days on which less than the monthly care allowance is paid (§§ 37(2), 38 SGB XI). */
import { addCalendarDays, countDaysBetween } from '@/lib/dates/berlin';

import type { Balance } from './budgets';
import { calculateCombination, findCombinationLimits } from './combination';
import { findEntitlement, listEntitlements } from './entitlements';
import { findBalance } from './overview';
import { getPeriodEnd } from './periods';
import { ALLOWANCE_CODE, findParameter, IN_KIND_CODE } from './rules';
import type { BenefitRules, CareFacts } from './types';

// The notice, and the back payment with it, can arrive months after the start.
const PART_MONTH_DISPLAY_DAYS = 180;

export type PartMonth = { startDate: string; dayCount: number; amountCents: number };

function findMonthlyCents(rules: BenefitRules, facts: CareFacts, date: string): number | null {
  return findEntitlement(rules, facts, ALLOWANCE_CODE, date)?.amountCents ?? null;
}

/** Returns the allowance for `dayCount` days at the rate of `date`, unrounded, or 0 if there is none. */
function prorateAllowance(rules: BenefitRules, facts: CareFacts, date: string, dayCount: number): number {
  const monthDayCount = findParameter(rules, 'care_allowance_month_days', date) ?? Infinity;
  return ((findMonthlyCents(rules, facts, date) ?? 0) * dayCount) / monthDayCount;
}

/** Returns the first month of the allowance, if it began recently and after the first of a month. */
export function findPartMonth(rules: BenefitRules, facts: CareFacts, today: string): PartMonth | null {
  const startDate = facts.careLevelHistory.findLast((entry) => (entry.startDate ?? '') <= today)?.startDate;
  if (!startDate || startDate.endsWith('-01')) return null;
  const isRecent = countDaysBetween(startDate, today) <= PART_MONTH_DISPLAY_DAYS;
  if (!isRecent || findMonthlyCents(rules, facts, addCalendarDays(startDate, -1)) !== null) return null;

  const dayCount = countDaysBetween(startDate, getPeriodEnd('month', startDate) ?? startDate) + 1;
  const amountCents = Math.round(prorateAllowance(rules, facts, startDate, dayCount));
  return amountCents > 0 ? { startDate, dayCount, amountCents } : null;
}

/** Returns the allowance of an ordinary day, and that of a day of substitute or short-term care. */
export function findDailyAllowance(
  rules: BenefitRules,
  facts: CareFacts,
  date: string,
): { fullCents: number; reducedCents: number } | null {
  const dailyCents = prorateAllowance(rules, facts, date, 1);
  const percent = findParameter(rules, 'care_allowance_continuation_percent', date);
  if (dailyCents === 0 || percent === undefined) return null;
  return { fullCents: Math.round(dailyCents), reducedCents: Math.round((dailyCents * percent) / 100) };
}

/** Returns the day after the first of this month on which the level changed. */
export function findLevelChangeDate({ careLevelHistory }: CareFacts, today: string): string | null {
  const monthStart = `${today.slice(0, 7)}-01`;
  return careLevelHistory.findLast(({ startDate }) => (startDate ?? '') > monthStart)?.startDate ?? null;
}

/**
 * Returns the most that is left of this month's allowance beside the recorded care service. Null if none is
 * recorded, or if the month has two levels.
 */
export function findCombinedAllowanceCents(
  rules: BenefitRules,
  facts: CareFacts,
  balances: readonly Balance[],
  today: string,
): number | null {
  const careServiceCents = findBalance(balances, IN_KIND_CODE)?.usedCents;
  if (!careServiceCents || findLevelChangeDate(facts, today)) return null;
  const limits = findCombinationLimits(listEntitlements(rules, facts, today));
  return (
    limits && calculateCombination({ ...limits, careServiceCents, everydaySupportCents: 0 }).allowanceCents
  );
}
