import type { Balance } from '@/lib/benefits/budgets';
import type { Entitlement } from '@/lib/benefits/entitlements';
import { findBalance } from '@/lib/benefits/overview';
import type { Benefit, BenefitRules, CareFacts } from '@/lib/benefits/types';

export const CONVERSION_CODE = 'in_kind_conversion';
export const RELIEF_CODE = 'relief_amount';
export const TRANSITIONAL_RELIEF_CODE = 'relief_amount_transitional';

/** What one profile can draw on today. */
export type Funding = {
  rules: BenefitRules;
  today: string;
  facts: CareFacts;
  entitlements: readonly Entitlement[];
  /** Null if the expenses are not known, as for a circle member. */
  balances: readonly Balance[] | null;
};

export type FundingSource = {
  benefit: Benefit;
  /** What is left in the current period, or null if the law names no amount. */
  availableCents: number | null;
};

/** Returns the first of `codes` that the profile is eligible for. */
export function findFundingSource(funding: Funding, codes: readonly string[]): FundingSource | undefined {
  const [entitlement] = codes.flatMap((code) =>
    funding.entitlements.filter(
      ({ benefit, eligibility }) => benefit.code === code && eligibility === 'eligible',
    ),
  );
  if (!entitlement) return undefined;
  const { benefit, amountCents } = entitlement;
  const balance = findBalance(funding.balances ?? [], benefit.code);
  return { benefit, availableCents: balance?.remainingCents ?? amountCents };
}

export type UndecidedEntitlement = Extract<Entitlement, { eligibility: 'unknown' }>;

/** Returns an entitlement among `codes` that depends on a date which the profile lacks. */
export function findUndecidedEntitlement(
  funding: Funding,
  codes: readonly string[],
): UndecidedEntitlement | undefined {
  return funding.entitlements
    .filter((entitlement) => entitlement.eligibility === 'unknown')
    .find(({ benefit }) => codes.includes(benefit.code));
}

/** Returns the period of a running budget, or null if the fund decides case by case. */
export function getBudgetPeriod({ benefit: { period }, availableCents }: FundingSource) {
  return availableCents === null || period === 'once' || period === 'per_measure' ? null : period;
}
