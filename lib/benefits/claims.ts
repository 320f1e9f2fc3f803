import type { LetterValues } from '@/lib/letters/values';

import { SUBSTITUTE_CARE_CODE, type Settlement } from './budgets';
import { getPeriodEnd } from './periods';
import { findParameter } from './rules';
import type { Benefit, BenefitRules, Expense } from './types';

/** The unclaimed expenses that go into one reimbursement letter. */
export type Claim = {
  key: string;
  benefit: Benefit;
  letterType: string;
  expenses: Expense[];
  coveredCents: number;
  /** The last day to claim, if the statute sets a short limit. */
  dueOn: string | null;
};

export function isClaimable(benefit: Benefit | undefined): benefit is Benefit & { letterType: string } {
  return benefit?.paymentMode === 'reimbursed' && benefit.letterType !== null;
}

/** A letter names one substitute and one year, or the receipts of one quarter. */
function getClaimKey(benefitCode: string, { providerName, substituteKind, serviceDate }: Expense): string {
  return benefitCode === SUBSTITUTE_CARE_CODE
    ? [benefitCode, getPeriodEnd('year', serviceDate), providerName.toLowerCase(), substituteKind].join('/')
    : [benefitCode, getPeriodEnd('quarter', serviceDate)].join('/');
}

function getClaimDueOn(rules: BenefitRules, { benefitCode, serviceDate }: Expense): string | null {
  const yearCount = findParameter(rules, `${benefitCode}_claim_years`, serviceDate);
  return yearCount === undefined ? null : `${Number(serviceDate.slice(0, 4)) + yearCount}-12-31`;
}

/** Lists the claims for which the fund would still pay something, oldest first. */
export function listClaims(rules: BenefitRules, settlements: readonly Settlement[], today: string): Claim[] {
  const claimsByKey = new Map<string, Claim>();
  for (const { expense, benefit, coveredCents } of settlements) {
    if (expense.isClaimed || !isClaimable(benefit)) continue;
    const key = getClaimKey(benefit.code, expense);
    const claim = claimsByKey.get(key) ?? {
      key,
      benefit,
      letterType: benefit.letterType,
      expenses: [],
      coveredCents: 0,
      dueOn: getClaimDueOn(rules, expense),
    };
    claim.expenses.push(expense);
    claim.coveredCents += coveredCents;
    claimsByKey.set(key, claim);
  }
  return [...claimsByKey.values()].filter(
    (claim) => claim.coveredCents > 0 && today <= (claim.dueOn ?? today),
  );
}

/** Returns the letter's fields for `claim`. Each `expenseId` is marked as claimed when the letter is sent. */
export function getLetterPrefill({ benefit, expenses }: Claim): LetterValues {
  if (benefit.code !== SUBSTITUTE_CARE_CODE) {
    return {
      receipts: expenses.map(({ id, providerName, serviceDate, amountCents, serviceType }) => ({
        expenseId: id,
        provider: providerName,
        serviceDate,
        amountCents,
        serviceType,
      })),
    };
  }
  return {
    substituteName: expenses[0]?.providerName ?? null,
    substituteKind: expenses[0]?.substituteKind ?? null,
    extraExpensesCents: expenses.reduce((sum, expense) => sum + expense.extraExpensesCents, 0) || null,
    periods: expenses.map(({ id, serviceDate, amountCents }) => ({
      expenseId: id,
      startDate: serviceDate,
      amountCents,
    })),
  };
}
