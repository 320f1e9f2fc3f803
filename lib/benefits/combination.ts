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
