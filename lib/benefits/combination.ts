import type { LetterValues } from '@/lib/letters/values';

import type { Entitlement } from './entitlements';
import { ALLOWANCE_CODE, IN_KIND_CODE } from './rules';
import type { Benefit } from './types';

export const SWITCH_LETTER_TYPE = 'benefit_type_change';

const FULL_BASIS_POINTS = 10_000;

export type CombinationInput = {
  fullAllowanceCents: number;
  inKindLimitCents: number;
  conversionLimitCents: number;
  careServiceCents: number;
  /** Receipts for recognised everyday support. */
  everydaySupportCents: number;
};

export type Combination = {
  coveredServiceCents: number;
  convertedCents: number;
  allowanceCents: number;
  ownShareCents: number;
  /** The used share of the in-kind limit, in hundredths of a percent. */
  usedBasisPoints: number;
};

/** §§ 38, 45a(6) SGB XI: the care service is settled first, and the allowance falls by the share used. */
export function calculateCombination(input: CombinationInput): Combination {
  const { fullAllowanceCents, inKindLimitCents, careServiceCents, everydaySupportCents } = input;
  const coveredServiceCents = Math.min(careServiceCents, inKindLimitCents);
  const convertedCents = Math.min(
    everydaySupportCents,
    input.conversionLimitCents,
    inKindLimitCents - coveredServiceCents,
  );
  const usedCents = coveredServiceCents + convertedCents;
  // The funds round the percentage to two decimals before they apply it.
  const usedBasisPoints = Math.round((usedCents * FULL_BASIS_POINTS) / inKindLimitCents);
  return {
    coveredServiceCents,
    convertedCents,
    allowanceCents: Math.round(
      (fullAllowanceCents * (FULL_BASIS_POINTS - usedBasisPoints)) / FULL_BASIS_POINTS,
    ),
    ownShareCents: careServiceCents + everydaySupportCents - usedCents,
    usedBasisPoints,
  };
}

export type CombinationLimits = Omit<CombinationInput, 'careServiceCents' | 'everydaySupportCents'>;

/** Returns null unless the person can draw both the allowance and a care service. */
export function findCombinationLimits(entitlements: readonly Entitlement[]): CombinationLimits | null {
  const getAmountCents = (code: string) =>
    entitlements.find(({ benefit, eligibility }) => benefit.code === code && eligibility === 'eligible')
      ?.amountCents ?? 0;
  const limits = {
    fullAllowanceCents: getAmountCents(ALLOWANCE_CODE),
    inKindLimitCents: getAmountCents(IN_KIND_CODE),
    conversionLimitCents: getAmountCents('in_kind_conversion'),
  };
  return limits.fullAllowanceCents > 0 && limits.inKindLimitCents > 0 ? limits : null;
}

export function isCombinable({ code, budgetCode }: Benefit): boolean {
  return code === ALLOWANCE_CODE || code === IN_KIND_CODE || budgetCode === IN_KIND_CODE;
}

/** Returns the fields of the letter that switches to the split in which the service gets `serviceCents`. */
export function getSwitchPrefill(
  serviceCents: number,
  { inKindLimitCents }: CombinationLimits,
): LetterValues {
  const inKindPercent = Math.round((serviceCents * 100) / inKindLimitCents);
  if (inKindPercent <= 0) return { newBenefitType: ALLOWANCE_CODE };
  if (inKindPercent >= 100) return { newBenefitType: IN_KIND_CODE };
  return { newBenefitType: 'combination_benefit', inKindPercent };
}
