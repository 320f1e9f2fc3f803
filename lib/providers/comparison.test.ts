import { createColumns, listComparableCategories, selectCompared } from './comparison';

const createOffer = (id, fields) => ({ id, category: 'day_care', priceCents: 9700, unit: 'day', ...fields });
const listOfferIds = (providers) => createColumns(providers, 'day_care').map(({ offer }) => offer.id);

test('a category is comparable with two providers that have offers in it', () => {
  const shortlist = [
    { offers: [createOffer('a'), createOffer('b', { category: 'home_care' })] },
    { offers: [createOffer('c')] },
    { offers: [] },
  ];

  expect(listComparableCategories(shortlist)).toEqual(['day_care']);
});

test('columns prefer paid offers in a shared unit', () => {
  const providers = [
    { offers: [createOffer('monthly', { unit: 'month' }), createOffer('daily')] },
    { offers: [createOffer('trial', { priceCents: null }), createOffer('otherDaily')] },
  ];

  expect(listOfferIds(providers)).toEqual(['daily', 'otherDaily']);
});

test('a provider without a paid offer is compared by its free one', () => {
  const providers = [
    { offers: [createOffer('daily')] },
    { offers: [createOffer('trial', { priceCents: null })] },
  ];

  expect(listOfferIds(providers)).toEqual(['daily', 'trial']);
});

test('a selected provider that left the shortlist is replaced', () => {
  const providers = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  expect(selectCompared(providers, ['removed', 'c'])).toEqual([{ id: 'c' }, { id: 'a' }]);
});
