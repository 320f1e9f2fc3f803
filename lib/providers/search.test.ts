import { createSearch, DEFAULT_FILTERS, isDefaultSearch } from './search';

test.each([
  ['day_night_care', 'day_night_care'],
  ['relief_amount_transitional', 'relief_amount'],
  ['combination_benefit', 'home_care_in_kind'],
  ['social_assistance_for_care', null],
  [undefined, null],
])('the benefit %s searches for offers that accept %s', (benefitCode, expectedCode) => {
  expect(createSearch(DEFAULT_FILTERS, { benefitCode }).benefitCode).toBe(expectedCode);
});

test('an unknown category is ignored', () => {
  expect(createSearch(DEFAULT_FILTERS, { category: 'care_home' }).category).toBeNull();
});

test.each([{ name: 'Auwald' }, { postcode: '01067' }, { radiusKm: 25 }, { isAvailable: true }])(
  'a search with %o is no default search',
  (filters) => {
    expect(isDefaultSearch(createSearch({ ...DEFAULT_FILTERS, ...filters }))).toBe(false);
  },
);
