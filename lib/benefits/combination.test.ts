import { rules } from '@/test/benefitContent';
import vectors from '@/test/vectors/combination-benefit.json';

import { calculateCombination } from './combination';
import { findBenefit, findParameter, getAmountCents } from './rules';

const TODAY = '2027-01-10';

function calculateWithConversionLimit(input) {
  const conversionPercent = findParameter(rules, 'in_kind_conversion_percent', TODAY);
  return calculateCombination({
    ...input,
    conversionLimitCents: (input.inKindLimitCents * conversionPercent) / 100,
  });
}

const LEVEL_2 = {
  fullAllowanceCents: 34700,
  inKindLimitCents: 79600,
  careServiceCents: 0,
  everydaySupportCents: 0,
};

test.each(vectors)(
  'service $careServiceCents and support $everydaySupportCents of $inKindLimitCents',
  ({ expected, ...input }) => {
    expect(calculateWithConversionLimit(input)).toMatchObject(expected);
  },
);

test('the conversion stops at its limit', () => {
  expect(calculateWithConversionLimit({ ...LEVEL_2, everydaySupportCents: 40000 })).toMatchObject({
    convertedCents: 31840,
    allowanceCents: 20820,
    ownShareCents: 8160,
  });
});

test('a service above the limit is the own share', () => {
  expect(calculateWithConversionLimit({ ...LEVEL_2, careServiceCents: 90000 }).ownShareCents).toBe(10400);
});

test.each([2, 3, 4, 5])(
  'the conversion rate of level %i is the statutory share of the in-kind rate',
  (level) => {
    const getRate = (code) => getAmountCents(findBenefit(rules, code, TODAY), level);
    const conversionPercent = findParameter(rules, 'in_kind_conversion_percent', TODAY);

    expect(getRate('in_kind_conversion')).toBe((getRate('home_care_in_kind') * conversionPercent) / 100);
  },
);
