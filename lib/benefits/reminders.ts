import { addCalendarDays, countDaysBetween } from '@/lib/dates/berlin';
import type { NextStepPriority } from '@/lib/home/nextStep';
import { DEADLINE_LEAD_DAYS, type Reminder } from '@/lib/reminders/types';

import type { Balance } from './budgets';
import type { Claim } from './claims';
import { getBudgetOverview, selectRootBalances } from './overview';
import { getPeriodEnd } from './periods';
import { getBenefitTarget } from './targets';
import { getTrackingStatus } from './tracking';
import type { BenefitRules, BenefitTracking, CareFacts, Expense } from './types';

/** Early enough to find help and use it. Monthly amounts recur too often for a reminder. */
const LAPSE_LEAD_DAYS: Record<string, readonly [number, number]> = { quarter: [30, 10], year: [60, 21] };

const URGENT_CLAIM_DAY_COUNT = 30;

export type Lapse = { balance: Balance; leadDays: readonly number[]; priority: NextStepPriority };

function getLapsePriority(
  dayCount: number,
  [firstLeadDays, lastLeadDays]: readonly [number, number],
): NextStepPriority {
  if (dayCount <= lastLeadDays) return 'urgent';
  return dayCount <= firstLeadDays ? 'upcoming' : 'suggestion';
}

/** Lists the budgets whose rest lapses at the end of the period that holds `date`. */
export function listLapses(
  balances: readonly Balance[],
  trackings: readonly BenefitTracking[],
  date: string,
): Lapse[] {
  return selectRootBalances(balances).flatMap((balance): Lapse | [] => {
    const leadDays = LAPSE_LEAD_DAYS[balance.benefit.period ?? ''];
    const isUsedUp =
      balance.remainingCents === 0 || getTrackingStatus(trackings, balance.benefit, date) === 'used';
    if (!leadDays || isUsedUp) return [];
    const dayCount = countDaysBetween(date, balance.periodEnd);
    return { balance, leadDays, priority: getLapsePriority(dayCount, leadDays) };
  });
}

export function getClaimPriority({ dueOn }: Claim, today: string): NextStepPriority {
  return dueOn !== null && countDaysBetween(today, dueOn) <= URGENT_CLAIM_DAY_COUNT ? 'urgent' : 'upcoming';
}

/** Lists the dates that the family has chosen. */
export function listTrackingReminders(profileId: string, trackings: readonly BenefitTracking[]): Reminder[] {
  return trackings.flatMap(({ benefitCode, remindAt }): Reminder | [] =>
    remindAt === null
      ? []
      : {
          id: `benefit/${profileId}/${benefitCode}`,
          kind: 'benefit',
          dueOn: remindAt,
          leadDays: [0],
          profileId,
          target: getBenefitTarget(profileId, benefitCode),
        },
  );
}

type BudgetData = {
  rules: BenefitRules;
  facts: CareFacts;
  expenses: readonly Expense[];
  trackings: readonly BenefitTracking[];
};

/** Lists lapsing money and claim deadlines. The next quarter counts too, in case the app stays closed. */
export function listBudgetReminders(profileId: string, data: BudgetData, today: string): Reminder[] {
  const { rules, facts, expenses, trackings } = data;
  const nextQuarterStart = addCalendarDays(getPeriodEnd('quarter', today) ?? today, 1);
  const reminders = new Map<string, Reminder>();

  for (const date of [today, nextQuarterStart]) {
    const { balances, claims } = getBudgetOverview(rules, facts, expenses, date);
    for (const { balance, leadDays } of listLapses(balances, trackings, date)) {
      const id = `lapse/${profileId}/${balance.benefit.code}/${balance.periodEnd}`;
      const target = getBenefitTarget(profileId, balance.benefit.code);
      reminders.set(id, { id, kind: 'benefit', dueOn: balance.periodEnd, leadDays, profileId, target });
    }
    for (const { dueOn } of claims) {
      if (dueOn === null) continue;
      const id = `claim/${profileId}/${dueOn}`;
      const target = { screen: 'Budgets', params: { profileId } } as const;
      reminders.set(id, { id, kind: 'deadline', dueOn, leadDays: DEADLINE_LEAD_DAYS, profileId, target });
    }
  }
  return [...reminders.values()];
}
