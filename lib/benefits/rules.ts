import { isValidOn } from './periods';
import type { Benefit, BenefitRules, CareFacts } from './types';

export const CARE_LEVELS = [1, 2, 3, 4, 5] as const;
export const ALLOWANCE_CODE = 'care_allowance';
export const IN_KIND_CODE = 'home_care_in_kind';

/** Of overlapping rows the newest wins, so a row that an editor forgot to end does no harm. */
function findValidRow<Row extends { code: string; validFrom: string; validTo: string | null }>(
  rows: readonly Row[],
  code: string,
  date: string,
): Row | undefined {
  return rows
    .filter((row) => row.code === code && isValidOn(row, date))
    .sort((left, right) => right.validFrom.localeCompare(left.validFrom))[0];
}

export function findBenefit(rules: BenefitRules, code: string, date: string): Benefit | undefined {
  return findValidRow(rules.benefits, code, date);
}

export function findParameter(rules: BenefitRules, code: string, date: string): number | undefined {
  return findValidRow(rules.parameters, code, date)?.value;
}

export function coversCareLevel(benefit: Benefit, careLevel: number): boolean {
  return benefit.careLevelMin <= careLevel && careLevel <= benefit.careLevelMax;
}

/** Returns the statutory amount, or null if `benefit` has no fixed amount at `careLevel`. */
export function getAmountCents(benefit: Benefit, careLevel: number): number | null {
  if (!coversCareLevel(benefit, careLevel)) return null;
  return benefit.rates.find((rate) => rate.careLevel === careLevel)?.amountCents ?? benefit.amountCents;
}

export function listAmountsCents(benefit: Benefit, careLevels: readonly number[] = CARE_LEVELS): number[] {
  return careLevels.flatMap((careLevel) => getAmountCents(benefit, careLevel) ?? []);
}

/** Returns the level held on `date`, or 0 for none. An entry without a date holds for all earlier days. */
export function getCareLevelOn(facts: CareFacts, date: string): number {
  return facts.careLevelHistory.findLast((entry) => (entry.startDate ?? '') <= date)?.careLevel ?? 0;
}

/** Returns the part of a benefit of `amountCents` that the fund pays (§ 28(2) SGB XI: less with Beihilfe). */
export function getFundShareCents(
  rules: BenefitRules,
  facts: CareFacts,
  amountCents: number,
  date: string,
): number | null {
  if (!facts.hasBeihilfe) return amountCents;
  const fundPercent = findParameter(rules, 'beihilfe_fund_percent', date);
  return fundPercent === undefined ? null : Math.round((amountCents * fundPercent) / 100);
}

/** Returns the fund's share of the statutory amount on `date`. */
export function getFundAmountCents(
  rules: BenefitRules,
  facts: CareFacts,
  benefit: Benefit,
  date: string,
): number | null {
  const amountCents = getAmountCents(benefit, getCareLevelOn(facts, date));
  return amountCents === null ? null : getFundShareCents(rules, facts, amountCents, date);
}
