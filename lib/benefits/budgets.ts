import { findEntitlement, findExpenseEntitlement, listEntitlements, type Entitlement } from './entitlements';
import { getPeriodEnd } from './periods';
import { ALLOWANCE_CODE, findBenefit, findParameter, getFundAmountCents, getFundShareCents } from './rules';
import type { Benefit, BenefitRules, CareFacts, Expense } from './types';

/** A ceiling on the expenses of one period. Limits with the same `key` draw on the same money. */
type Limit = { key: string; limitCents: number };

export type Settlement = {
  expense: Expense;
  /** The row that was valid on the service date. */
  benefit: Benefit | undefined;
  coveredCents: number;
  /** What exceeds the benefit. With Beihilfe, its share is part of neither amount. */
  ownShareCents: number;
};

export type SettlementResult = {
  /** In order of service date. */
  settlements: Settlement[];
  usedCentsByLimitKey: ReadonlyMap<string, number>;
};

export type Balance = {
  benefit: Benefit;
  limitCents: number;
  usedCents: number;
  /** At most what is left of the shared budget. */
  remainingCents: number;
  /** What is left for a close relative as substitute, or null if that is no less than `remainingCents`. */
  relativeRemainingCents: number | null;
  periodEnd: string;
};

export const SUBSTITUTE_CARE_CODE = 'substitute_care';

function getBudgetPeriodEnd(benefit: Benefit, date: string): string | null {
  return getPeriodEnd(benefit.isAccruing ? 'year' : benefit.period, date);
}

function getLimitKey(benefit: Benefit, date: string): string {
  return `${benefit.code}/${getBudgetPeriodEnd(benefit, date)}`;
}

/** Sums the monthly amounts from January to the month of `date`. A part month counts in full. */
function getAccruedCents(rules: BenefitRules, facts: CareFacts, benefit: Benefit, date: string): number {
  let accruedCents = 0;
  for (let month = 1; month <= Number(date.slice(5, 7)); month += 1) {
    const monthEnd = getPeriodEnd('month', `${date.slice(0, 4)}-${String(month).padStart(2, '0')}-01`);
    accruedCents += getFundAmountCents(rules, facts, benefit, monthEnd ?? date) ?? 0;
  }
  return accruedCents;
}

function getOwnLimit(rules: BenefitRules, facts: CareFacts, benefit: Benefit, date: string): Limit {
  const limitCents = benefit.isAccruing
    ? getAccruedCents(rules, facts, benefit, date)
    : (getFundAmountCents(rules, facts, benefit, date) ?? 0);
  return { key: getLimitKey(benefit, date), limitCents };
}

function listLimits(rules: BenefitRules, facts: CareFacts, benefit: Benefit, date: string): Limit[] {
  const ownLimit = getOwnLimit(rules, facts, benefit, date);
  const budget = benefit.budgetCode === null ? undefined : findBenefit(rules, benefit.budgetCode, date);
  if (!budget) return [ownLimit];
  // A budget without an amount at this level sets no ceiling, but its use counts once the level rises.
  const budgetCents = getFundAmountCents(rules, facts, budget, date) ?? Infinity;
  return [ownLimit, { key: getLimitKey(budget, date), limitCents: budgetCents }];
}

/** § 39b SGB XI: the fee of a close relative or household member is capped at some months of Pflegegeld. */
function findRelativeLimit(
  rules: BenefitRules,
  facts: CareFacts,
  benefit: Benefit,
  date: string,
): Limit | undefined {
  if (benefit.code !== SUBSTITUTE_CARE_CODE) return undefined;
  const allowanceCents = findEntitlement(rules, facts, ALLOWANCE_CODE, date)?.amountCents ?? 0;
  const monthCount = findParameter(rules, 'relative_substitute_allowance_months', date) ?? 0;
  return { key: `${getLimitKey(benefit, date)}/relative`, limitCents: allowanceCents * monthCount };
}

/** § 45b SGB XI until 2026: what was left of a year could be used in the first months of the next. */
function findCarryOverLimit(
  rules: BenefitRules,
  facts: CareFacts,
  { code }: Benefit,
  date: string,
): Limit | undefined {
  const monthCount = findParameter(rules, `${code}_carry_over_months`, date) ?? 0;
  if (Number(date.slice(5, 7)) > monthCount) return undefined;
  const previousYearEnd = `${Number(date.slice(0, 4)) - 1}-12-31`;
  const previousBenefit = findBenefit(rules, code, previousYearEnd);
  return previousBenefit && getOwnLimit(rules, facts, previousBenefit, previousYearEnd);
}

function getRemainingCents(usedCents: ReadonlyMap<string, number>, limits: readonly Limit[]): number {
  return Math.max(0, Math.min(...limits.map((limit) => limit.limitCents - (usedCents.get(limit.key) ?? 0))));
}

/** Adds as much of `amountCents` to `usedCents` as all `limits` allow, and returns that part. */
function drawOnLimits(usedCents: Map<string, number>, limits: readonly Limit[], amountCents: number): number {
  const drawnCents = Math.min(amountCents, getRemainingCents(usedCents, limits));
  for (const { key } of limits) usedCents.set(key, (usedCents.get(key) ?? 0) + drawnCents);
  return drawnCents;
}

export function isCloseRelative(expense: Pick<Expense, 'substituteKind'>): boolean {
  return expense.substituteKind === 'close_relative' || expense.substituteKind === 'household_member';
}

export function getCostCents({ amountCents, extraExpensesCents }: Expense): number {
  return amountCents + extraExpensesCents;
}

/** Splits `expense`, and adds what the fund covers to `usedCents`. */
function chargeExpense(
  rules: BenefitRules,
  facts: CareFacts,
  expense: Expense,
  usedCents: Map<string, number>,
): Settlement {
  const { benefitCode, serviceDate } = expense;
  const costCents = getCostCents(expense);
  const benefit = findExpenseEntitlement(rules, facts, expense)?.benefit;
  const fundCostCents = getFundShareCents(rules, facts, costCents, serviceDate);
  if (!benefit || !fundCostCents) {
    return {
      expense,
      benefit: findBenefit(rules, benefitCode, serviceDate),
      coveredCents: 0,
      ownShareCents: costCents,
    };
  }

  const fundFeeCents = getFundShareCents(rules, facts, expense.amountCents, serviceDate) ?? 0;
  const carryOverLimit = findCarryOverLimit(rules, facts, benefit, serviceDate);
  const carriedCents = carryOverLimit ? drawOnLimits(usedCents, [carryOverLimit], fundFeeCents) : 0;

  const limits = listLimits(rules, facts, benefit, serviceDate);
  const relativeLimit = isCloseRelative(expense)
    ? findRelativeLimit(rules, facts, benefit, serviceDate)
    : undefined;
  const feeLimits = relativeLimit ? [...limits, relativeLimit] : limits;
  const coveredCents =
    carriedCents +
    drawOnLimits(usedCents, feeLimits, fundFeeCents - carriedCents) +
    drawOnLimits(usedCents, limits, fundCostCents - fundFeeCents);
  const ownShareCents = Math.round((costCents * (fundCostCents - coveredCents)) / fundCostCents);
  return { expense, benefit, coveredCents, ownShareCents };
}

/** Splits each expense into the fund's and the family's share, by the level and rates of its service date. */
export function settleExpenses(
  rules: BenefitRules,
  facts: CareFacts,
  expenses: readonly Expense[],
): SettlementResult {
  // What is claimed already goes first, except from an accruing amount, whose limit grows with the date.
  const hasPrecedence = ({ isClaimed, benefitCode, serviceDate }: Expense) =>
    isClaimed && !findBenefit(rules, benefitCode, serviceDate)?.isAccruing;
  const sorted = [...expenses].sort(compareExpenses);
  const usedCentsByLimitKey = new Map<string, number>();
  const settlements = [
    ...sorted.filter(hasPrecedence),
    ...sorted.filter((expense) => !hasPrecedence(expense)),
  ]
    .map((expense) => chargeExpense(rules, facts, expense, usedCentsByLimitKey))
    .sort((left, right) => compareExpenses(left.expense, right.expense));
  return { settlements, usedCentsByLimitKey };
}

function compareExpenses(left: Expense, right: Expense): number {
  if (left.serviceDate !== right.serviceDate) return left.serviceDate < right.serviceDate ? -1 : 1;
  return Date.parse(left.createdAt) - Date.parse(right.createdAt);
}

/** Tells whether expenses can be recorded on the benefit itself or on one that is paid from it. */
function isBudget({ benefit, eligibility }: Entitlement, entitlements: readonly Entitlement[]): boolean {
  return (
    eligibility === 'eligible' &&
    entitlements.some(
      ({ benefit: other }) => other.acceptsExpenses && [other.code, other.budgetCode].includes(benefit.code),
    )
  );
}

/** Lists what is left of each eligible budget in the period that holds `date`. */
export function listBalances(
  rules: BenefitRules,
  facts: CareFacts,
  settlementResult: SettlementResult,
  date: string,
): Balance[] {
  const entitlements = listEntitlements(rules, facts, date);
  return entitlements.flatMap((entitlement) => {
    const { benefit } = entitlement;
    const periodEnd = getBudgetPeriodEnd(benefit, date);
    if (periodEnd === null || !entitlement.amountCents || !isBudget(entitlement, entitlements)) return [];

    const usedCents = settlementResult.usedCentsByLimitKey;
    const ownLimit = getOwnLimit(rules, facts, benefit, date);
    const limits = listLimits(rules, facts, benefit, date);
    const relativeLimit = findRelativeLimit(rules, facts, benefit, date);
    const remainingCents = getRemainingCents(usedCents, limits);
    const relativeCents = relativeLimit ? getRemainingCents(usedCents, [relativeLimit]) : Infinity;
    return {
      benefit,
      limitCents: ownLimit.limitCents,
      usedCents: usedCents.get(ownLimit.key) ?? 0,
      remainingCents,
      relativeRemainingCents: relativeCents < remainingCents ? relativeCents : null,
      periodEnd,
    };
  });
}
