import { isInSameYear } from '@/lib/dates/berlin';

import { getAgeOn } from './facts';
import { coversCareLevel, findBenefit, getCareLevelOn, getFundAmountCents } from './rules';
import type { Benefit, BenefitRules, CareFacts, Expense } from './types';

export type MissingFact = 'birthDate' | 'careLevelStartDate';
export type IneligibilityReason = 'livingSituation' | 'ageLimit' | 'careLevelStartDate';

type Eligibility =
  | { eligibility: 'eligible' }
  | { eligibility: 'unknown'; missingFact: MissingFact }
  | { eligibility: 'ineligible'; reason: IneligibilityReason };

export type Entitlement = Eligibility & {
  benefit: Benefit;
  /** The fund's share, or null if the benefit has no fixed amount. */
  amountCents: number | null;
  /** True if the amount is only that of the budget which the benefit shares with others. */
  isAmountShared: boolean;
};

function getEligibility(benefit: Benefit, facts: CareFacts, date: string): Eligibility {
  if (benefit.livingSituation !== null && benefit.livingSituation !== facts.livingSituation) {
    return { eligibility: 'ineligible', reason: 'livingSituation' };
  }
  if (benefit.ageLimit !== null) {
    const age = getAgeOn(facts, date);
    if (age === null) return { eligibility: 'unknown', missingFact: 'birthDate' };
    if (age >= benefit.ageLimit) return { eligibility: 'ineligible', reason: 'ageLimit' };
  }
  if (benefit.careLevelHeldOn !== null) {
    if (facts.careLevelHistory.at(-1)?.startDate === null) {
      return { eligibility: 'unknown', missingFact: 'careLevelStartDate' };
    }
    if (!coversCareLevel(benefit, getCareLevelOn(facts, benefit.careLevelHeldOn))) {
      return { eligibility: 'ineligible', reason: 'careLevelStartDate' };
    }
  }
  return { eligibility: 'eligible' };
}

/** Returns undefined if no row of `code` is valid on `date` for the level held on that day. */
export function findEntitlement(
  rules: BenefitRules,
  facts: CareFacts,
  code: string,
  date: string,
): Entitlement | undefined {
  const benefit = findBenefit(rules, code, date);
  if (!benefit || !coversCareLevel(benefit, getCareLevelOn(facts, date))) return undefined;
  const amountCents = getFundAmountCents(rules, facts, benefit, date);
  const budget = benefit.budgetCode === null ? undefined : findBenefit(rules, benefit.budgetCode, date);
  return {
    benefit,
    amountCents,
    isAmountShared: budget !== undefined && amountCents === getFundAmountCents(rules, facts, budget, date),
    ...getEligibility(benefit, facts, date),
  };
}

/** Lists the benefits that are valid on `date` for the level held on that day, in the editors' order. */
export function listEntitlements(rules: BenefitRules, facts: CareFacts, date: string): Entitlement[] {
  const codes = new Set(rules.benefits.map((benefit) => benefit.code));
  return [...codes]
    .flatMap((code) => findEntitlement(rules, facts, code, date) ?? [])
    .sort((left, right) => left.benefit.sortIndex - right.benefit.sortIndex);
}

/** The living situation has no dates, so an expense on a home benefit shows that care was at home then. */
function assumeCareAtHome(facts: CareFacts): CareFacts {
  return { ...facts, livingSituation: 'home' };
}

function acceptsExpenses({ benefit, eligibility }: Entitlement): boolean {
  return benefit.acceptsExpenses && eligibility !== 'ineligible';
}

export function listExpenseEntitlements(rules: BenefitRules, facts: CareFacts, date: string): Entitlement[] {
  return listEntitlements(rules, assumeCareAtHome(facts), date).filter(acceptsExpenses);
}

/**
 * Returns the entitlement that pays `expense`. For an earlier date or a corrected level, that can be another
 * benefit with the same reimbursement letter, as with the regular and the transitional relief amount.
 */
export function findExpenseEntitlement(
  rules: BenefitRules,
  facts: CareFacts,
  { benefitCode, serviceDate }: Pick<Expense, 'benefitCode' | 'serviceDate'>,
): Entitlement | undefined {
  const entitlement = findEntitlement(rules, assumeCareAtHome(facts), benefitCode, serviceDate);
  if (entitlement) return acceptsExpenses(entitlement) ? entitlement : undefined;
  const letterType = rules.benefits.findLast(({ code }) => code === benefitCode)?.letterType;
  if (!letterType) return undefined;
  return listExpenseEntitlements(rules, facts, serviceDate).find(
    ({ benefit }) => benefit.letterType === letterType,
  );
}

export function isForOtherLivingSituation(entitlement: Entitlement): boolean {
  return entitlement.eligibility === 'ineligible' && entitlement.reason === 'livingSituation';
}

/** Lists this year's changes in the law. A benefit lost to one is included; one of another setting is not. */
export function listChangedEntitlements(entitlements: readonly Entitlement[], today: string): Entitlement[] {
  return entitlements.filter(
    (entitlement) =>
      entitlement.benefit.changeNote !== null &&
      isInSameYear(entitlement.benefit.validFrom, today) &&
      !isForOtherLivingSituation(entitlement),
  );
}
