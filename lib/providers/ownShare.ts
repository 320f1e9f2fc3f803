import { calculateCombination, findCombinationLimits } from '@/lib/benefits/combination';
import { getAgeOn } from '@/lib/benefits/facts';
import { findBenefit, findParameter, getFundShareCents, IN_KIND_CODE } from '@/lib/benefits/rules';
import type { Benefit } from '@/lib/benefits/types';

import {
  CONVERSION_CODE,
  findFundingSource,
  findUndecidedEntitlement,
  type Funding,
  type FundingSource,
  RELIEF_CODE,
  TRANSITIONAL_RELIEF_CODE,
  type UndecidedEntitlement,
} from './funding';
import type { OfferSummary } from './types';

const COPAYMENT_CODE = 'technical_aids';
// The family decides whether to spend these, so they are shown beside the own share, not deducted.
const OPTIONAL_CODES = [RELIEF_CODE, CONVERSION_CODE];

export type PricedOffer = Pick<OfferSummary, 'priceCents' | 'privateShareCents' | 'benefitCodes'>;

export type OwnShare = {
  totalCents: number;
  coveredCents: number;
  ownShareCents: number;
  /** The statutory co-payment within `ownShareCents`. */
  copaymentCents: number;
  /** The part of `ownShareCents` that the main benefit would cover if more of it were left. */
  excessCents: number;
  /** How much less Pflegegeld is paid because of `coveredCents`. */
  allowanceLossCents: number;
  mainSource: FundingSource | undefined;
  /** The offer's first benefit, if the profile has a claim to none of its benefits. */
  missingBenefit: Benefit | undefined;
  /** A benefit that may pay once the profile has the missing date. */
  undecided: UndecidedEntitlement | undefined;
  /** The ways to lower `ownShareCents`. */
  relief: FundingSource | undefined;
  conversion: FundingSource | undefined;
};

/** § 40(3) SGB XI: adults pay a capped percentage. A person without a birth date counts as an adult. */
function getCopaymentCents({ rules, facts, today }: Funding, coverableCents: number): number {
  const getParameter = (name: string) => findParameter(rules, `technical_aid_copayment_${name}`, today);
  const age = getAgeOn(facts, today) ?? Infinity;
  if (age < (getParameter('min_age_years') ?? 0)) return 0;
  return Math.min(
    Math.round((coverableCents * (getParameter('percent') ?? 100)) / 100),
    getParameter('max_cents') ?? Infinity,
  );
}

function getAllowanceLossCents({ entitlements }: Funding, careServiceCents: number): number {
  const limits = findCombinationLimits(entitlements);
  if (!limits) return 0;
  const { allowanceCents } = calculateCombination({ ...limits, careServiceCents, everydaySupportCents: 0 });
  return limits.fullAllowanceCents - allowanceCents;
}

function listReliefCodes(benefitCodes: readonly string[]): string[] {
  if (benefitCodes.includes(RELIEF_CODE)) return [RELIEF_CODE, TRANSITIONAL_RELIEF_CODE];
  // § 144(8) SGB XI: care level 1 may spend it on body care too.
  return benefitCodes.includes(IN_KIND_CODE) ? [TRANSITIONAL_RELIEF_CODE] : [];
}

/** Estimates the cost of `quantity` units of `offer`, all used within the current month. */
export function estimateOwnShare(offer: PricedOffer, quantity: number, funding: Funding): OwnShare {
  const { rules, facts, today } = funding;
  const { benefitCodes } = offer;
  const reliefCodes = listReliefCodes(benefitCodes);
  const totalCents = (offer.priceCents ?? 0) * quantity;
  const coverableCents = totalCents - offer.privateShareCents * quantity;
  const mainSource = findFundingSource(
    funding,
    benefitCodes.filter((code) => !OPTIONAL_CODES.includes(code)),
  );
  const copaymentCents =
    mainSource?.benefit.code === COPAYMENT_CODE ? getCopaymentCents(funding, coverableCents) : 0;
  const fundShareCents = mainSource
    ? (getFundShareCents(rules, facts, coverableCents - copaymentCents, today) ?? 0)
    : 0;
  const coveredCents = Math.min(fundShareCents, mainSource?.availableCents ?? Infinity);
  const relief = findFundingSource(funding, reliefCodes);
  const conversion = findFundingSource(
    funding,
    benefitCodes.filter((code) => code === CONVERSION_CODE),
  );
  const undecided = findUndecidedEntitlement(funding, [...benefitCodes, ...reliefCodes]);
  const mayHaveClaim = Boolean(mainSource ?? relief ?? conversion ?? undecided);

  return {
    totalCents,
    coveredCents,
    ownShareCents: totalCents - coveredCents,
    copaymentCents,
    excessCents: fundShareCents - coveredCents,
    allowanceLossCents:
      mainSource?.benefit.code === IN_KIND_CODE ? getAllowanceLossCents(funding, coveredCents) : 0,
    mainSource,
    missingBenefit: mayHaveClaim ? undefined : findBenefit(rules, benefitCodes[0] ?? '', today),
    undecided,
    relief,
    conversion,
  };
}

/** Returns the benefit from which the fund can still reimburse `offer` after the family has paid for it. */
export function findReimbursingBenefit(offer: PricedOffer, funding: Funding): Benefit | undefined {
  const { mainSource, relief, conversion } = estimateOwnShare(offer, 1, funding);
  return [mainSource, relief, conversion].find(
    (source) => source?.benefit.acceptsExpenses && source.availableCents !== 0,
  )?.benefit;
}
