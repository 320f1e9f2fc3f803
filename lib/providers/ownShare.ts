import { calculateCombination, findCombinationLimits } from '@/lib/benefits/combination';
import { findBenefit, findParameter, IN_KIND_CODE } from '@/lib/benefits/rules';
import type { Benefit } from '@/lib/benefits/types';

import {
  CONVERSION_CODE,
  findFundingSource,
  type Funding,
  type FundingSource,
  RELIEF_CODE,
  TRANSITIONAL_RELIEF_CODE,
} from './funding';
import type { OfferSummary } from './types';

// § 40(3) SGB XI: adults pay a capped percentage of these.
const COPAYMENT_CODE = 'technical_aids';
// The family decides whether to spend these, so they are shown beside the own share, not deducted.
const OPTIONAL_CODES = [RELIEF_CODE, CONVERSION_CODE];

export type PricedOffer = Pick<OfferSummary, 'priceCents' | 'privateShareCents' | 'benefitCodes'>;

export type OwnShare = {
  totalCents: number;
  coveredCents: number;
  ownShareCents: number;
  /** The part of `ownShareCents` that the main benefit never covers. */
  privateCents: number;
  /** The part of `ownShareCents` that the main benefit would cover if more of it were left. */
  excessCents: number;
  /** How much less Pflegegeld is paid because of `coveredCents`. */
  allowanceLossCents: number;
  mainSource: FundingSource | undefined;
  /** The offer's first benefit, if the profile has a claim to none of its benefits. */
  missingBenefit: Benefit | undefined;
  /** The ways to lower `ownShareCents`. */
  relief: FundingSource | undefined;
  conversion: FundingSource | undefined;
};

function getParameter({ rules, today }: Funding, code: string): number | undefined {
  return findParameter(rules, code, today);
}

/** Returns what the fund would pay of `coverableCents` without a ceiling. A missing parameter pays nothing. */
function getFundShareCents(funding: Funding, benefit: Benefit, coverableCents: number): number {
  const copaymentCents =
    benefit.code === COPAYMENT_CODE
      ? Math.min(
          (coverableCents * (getParameter(funding, 'technical_aid_copayment_percent') ?? 100)) / 100,
          getParameter(funding, 'technical_aid_copayment_max_cents') ?? Infinity,
        )
      : 0;
  const fundPercent = funding.hasBeihilfe ? (getParameter(funding, 'beihilfe_fund_percent') ?? 0) : 100;
  return Math.round(((coverableCents - copaymentCents) * fundPercent) / 100);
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
  const { benefitCodes } = offer;
  const totalCents = (offer.priceCents ?? 0) * quantity;
  const privateCents = offer.privateShareCents * quantity;
  const mainSource = findFundingSource(
    funding,
    benefitCodes.filter((code) => !OPTIONAL_CODES.includes(code)),
  );
  const fundShareCents = mainSource
    ? getFundShareCents(funding, mainSource.benefit, totalCents - privateCents)
    : 0;
  const coveredCents = Math.min(fundShareCents, mainSource?.availableCents ?? Infinity);
  const relief = findFundingSource(funding, listReliefCodes(benefitCodes));
  const conversion = findFundingSource(
    funding,
    benefitCodes.filter((code) => code === CONVERSION_CODE),
  );
  const hasClaim = Boolean(mainSource ?? relief ?? conversion);

  return {
    totalCents,
    coveredCents,
    ownShareCents: totalCents - coveredCents,
    privateCents,
    excessCents: fundShareCents - coveredCents,
    allowanceLossCents:
      mainSource?.benefit.code === IN_KIND_CODE ? getAllowanceLossCents(funding, coveredCents) : 0,
    mainSource,
    missingBenefit: hasClaim ? undefined : findBenefit(funding.rules, benefitCodes[0] ?? '', funding.today),
    relief,
    conversion,
  };
}
