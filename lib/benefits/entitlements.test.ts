import { getBerlinDate } from '@/lib/dates/berlin';
import { createFacts, rules } from '@/test/benefitContent';
import vectors from '@/test/vectors/entitlements.json';

import { findEntitlement, listChangedEntitlements, listEntitlements } from './entitlements';
import { assumeCareLevel, getCareFacts } from './facts';
import { findFeaturedEntitlement, getRelatedEntitlements } from './grouping';
import { findBenefit } from './rules';

const TODAY = '2027-01-10';

function getCodes(entitlements) {
  return entitlements.map(({ benefit }) => benefit.code);
}

test.each(vectors)(
  '$benefitCode at level $careLevel on $today is $expected.eligibility',
  ({ benefitCode, careLevel, today, livingSituation, birthDate, careLevelStartDate, expected }) => {
    const careLevelHistory = [{ careLevel, startDate: careLevelStartDate }];
    const facts = createFacts(careLevel, { careLevelHistory, livingSituation, birthDate });

    const entitlement = listEntitlements(rules, facts, today).find(
      ({ benefit }) => benefit.code === benefitCode,
    );

    expect(entitlement ?? { eligibility: 'unlisted' }).toMatchObject(expected);
  },
);

test('at 23:30 UTC on 31 December the rows of 1 January apply', () => {
  const codes = getCodes(listEntitlements(rules, createFacts(2), getBerlinDate('2027-12-31T23:30:00Z')));

  expect(codes).toContain('substitute_care');
  expect(codes).not.toContain('acute_home_care');
});

test.each([
  ['2002-01-11', 'eligible'],
  ['2002-01-10', 'ineligible'],
])('consumables for a person born on %s are %s', (birthDate, expected) => {
  const entitlement = findEntitlement(rules, createFacts(2, { birthDate }), 'consumable_aids', TODAY);

  expect(entitlement.eligibility).toBe(expected);
});

test('Beihilfe halves the amount', () => {
  const entitlement = findEntitlement(rules, createFacts(3, { hasBeihilfe: true }), 'care_allowance', TODAY);

  expect(entitlement.amountCents).toBe(29950);
});

test('Beihilfe beside private insurance leaves the amount whole', () => {
  const careLevelHistory = [{ careLevel: '3', startDate: null }];
  const facts = getCareFacts({ careLevelHistory, hasBeihilfe: true, insuranceType: 'private' });

  expect(findEntitlement(rules, facts, 'care_allowance', TODAY).amountCents).toBe(59900);
});

test('of two overlapping rows only the newer is listed', () => {
  const newerRow = {
    ...findBenefit(rules, 'relief_amount', TODAY),
    validFrom: '2027-01-05',
    amountCents: 40000,
  };
  const overlappingRules = { ...rules, benefits: [...rules.benefits, newerRow] };

  const entitlements = listEntitlements(overlappingRules, createFacts(2), TODAY);

  const reliefRows = entitlements.filter(({ benefit }) => benefit.code === 'relief_amount');
  expect(reliefRows.map(({ amountCents }) => amountCents)).toEqual([40000]);
});

test('an assumed level 1 gets no transitional relief amount', () => {
  const facts = assumeCareLevel(createFacts(3), 1, TODAY);

  expect(findEntitlement(rules, facts, 'relief_amount_transitional', TODAY).eligibility).toBe('ineligible');
});

test('the changes include a lost benefit and leave out those of another setting', () => {
  const changes = listChangedEntitlements(listEntitlements(rules, createFacts(1), TODAY), TODAY);

  expect(getCodes(changes)).toEqual(['relief_amount_transitional', 'consumable_aids']);
});

test('the changes of 2027 are no longer listed in 2028', () => {
  const entitlements = listEntitlements(rules, createFacts(3), '2028-01-01');

  expect(listChangedEntitlements(entitlements, '2028-01-01')).toEqual([]);
});

test('substitute care shares the bridging budget and reduces the allowance', () => {
  const entitlements = listEntitlements(rules, createFacts(3), TODAY);

  const related = getRelatedEntitlements(entitlements, findBenefit(rules, 'substitute_care', TODAY));

  expect(getCodes(related.sharingBudget)).toEqual(['bridging_amount', 'short_term_care', 'acute_home_care']);
  expect(getCodes(related.reduced)).toEqual(['care_allowance']);
});

test.each([
  ['short_term_care', true],
  ['substitute_care', false],
  ['bridging_amount', false],
])('whether %s has only the amount of its shared budget: %s', (code, expected) => {
  expect(findEntitlement(rules, createFacts(3), code, TODAY).isAmountShared).toBe(expected);
});

test.each([
  ['home', 'relief_amount'],
  ['facility', 'residential_care'],
])('the list for the living situation %s is headed by %s', (livingSituation, expected) => {
  const entitlements = listEntitlements(rules, createFacts(3, { livingSituation }), TODAY);

  expect(findFeaturedEntitlement(entitlements).benefit.code).toBe(expected);
});
