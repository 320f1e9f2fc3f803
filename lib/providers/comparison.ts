import { type Offer, type Provider, PROVIDER_CATEGORIES, type ProviderCategory } from './types';

export const COLUMN_COUNT = 2;

export type ComparisonColumn = { provider: Provider; offer: Offer };

function listOffers(provider: Provider, category: ProviderCategory): Offer[] {
  return provider.offers.filter((offer) => offer.category === category);
}

export function selectComparable(shortlist: readonly Provider[], category: ProviderCategory): Provider[] {
  return shortlist.filter((provider) => listOffers(provider, category).length > 0);
}

/** Returns the categories in which `shortlist` has enough providers for a comparison. */
export function listComparableCategories(shortlist: readonly Provider[]): ProviderCategory[] {
  return PROVIDER_CATEGORIES.filter(
    (category) => selectComparable(shortlist, category).length >= COLUMN_COUNT,
  );
}

/** Pairs each provider with its first paid offer, in a unit that all of them have if there is one. */
export function createColumns(
  providers: readonly Provider[],
  category: ProviderCategory,
): ComparisonColumn[] {
  const paidOffers = providers.map((provider) =>
    listOffers(provider, category).filter((offer) => offer.priceCents !== null),
  );
  const sharedUnit = paidOffers[0]?.find(({ unit }) =>
    paidOffers.every((offers) => offers.some((offer) => offer.unit === unit)),
  )?.unit;
  return providers.flatMap((provider, index) => {
    const offer =
      paidOffers[index]?.find(({ unit }) => !sharedUnit || unit === sharedUnit) ??
      listOffers(provider, category)[0];
    return offer ? [{ provider, offer }] : [];
  });
}

/** Returns the selected providers, filled up with the first of the others. */
export function selectCompared(providers: readonly Provider[], selectedIds: readonly string[]): Provider[] {
  const selected = selectedIds.flatMap((id) => providers.find((provider) => provider.id === id) ?? []);
  return [...new Set([...selected, ...providers])].slice(0, COLUMN_COUNT);
}
