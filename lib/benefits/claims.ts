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
  /** Oldest first. */
  expenses: [Expense, ...Expense[]];
  coveredCents: number;
  /** The last day to claim, if that is this year or the next, or has passed. */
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

function getClaimDueOn(
  rules: BenefitRules,
  { benefitCode, serviceDate }: Expense,
  today: string,
): string | null {
  const yearCount =
    findParameter(rules, `${benefitCode}_claim_years`, serviceDate) ??
    findParameter(rules, 'benefit_claim_years', serviceDate) ??
    Infinity;
  const dueYear = Number(serviceDate.slice(0, 4)) + yearCount;
  // A date that is years away would only invite the family to wait.
  return dueYear <= Number(today.slice(0, 4)) + 1 ? `${dueYear}-12-31` : null;
}

/** Lists the claims for which the fund would still pay something, oldest first. */
export function listClaims(rules: BenefitRules, settlements: readonly Settlement[], today: string): Claim[] {
  const claimsByKey = new Map<string, Claim>();
  for (const { expense, benefit, coveredCents } of settlements) {
    if (expense.isClaimed || !isClaimable(benefit)) continue;
    const key = getClaimKey(benefit.code, expense);
    const claim = claimsByKey.get(key);
    if (claim) {
      claim.expenses.push(expense);
      claim.coveredCents += coveredCents;
    } else {
      const { letterType } = benefit;
      const dueOn = getClaimDueOn(rules, expense, today);
      claimsByKey.set(key, { key, benefit, letterType, expenses: [expense], coveredCents, dueOn });
    }
  }
  return [...claimsByKey.values()].filter(
    (claim) => claim.coveredCents > 0 && today <= (claim.dueOn ?? today),
  );
}

export type ClaimStatus = 'claimed' | 'unclaimed' | 'expired';

/** Returns null if there is nothing to claim, as when the provider bills the fund. */
export function getClaimStatus(
  { expense, benefit, coveredCents }: Settlement,
  claims: readonly Claim[],
): ClaimStatus | null {
  if (!isClaimable(benefit)) return null;
  if (expense.isClaimed) return 'claimed';
  if (coveredCents === 0) return null;
  return claims.some((claim) => claim.expenses.includes(expense)) ? 'unclaimed' : 'expired';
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
    substituteName: expenses[0].providerName,
    substituteKind: expenses[0].substituteKind,
    extraExpensesCents: expenses.reduce((sum, expense) => sum + expense.extraExpensesCents, 0) || null,
    periods: expenses.map(({ id, serviceDate, amountCents }) => ({
      expenseId: id,
      startDate: serviceDate,
      amountCents,
    })),
  };
}
