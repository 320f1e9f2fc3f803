import { z } from 'zod';

import { IN_KIND_CODE } from '@/lib/benefits/rules';
import { parsePostcode } from '@/lib/input/parsers';
import { createOptionalSchema, createTextParser } from '@/lib/input/schemas';

import { RELIEF_CODE, TRANSITIONAL_RELIEF_CODE } from './funding';
import { type PriceFilter, PROVIDER_CATEGORIES, type ProviderCategory } from './types';

export const RADII_KM = [5, 10, 25, 50, 100] as const;
const MAX_NAME_LENGTH = 120;

/** Benefits that offers list under another code, or never. */
const OFFER_BENEFIT_CODES: Record<string, string | null> = {
  [TRANSITIONAL_RELIEF_CODE]: RELIEF_CODE,
  combination_benefit: IN_KIND_CODE,
  social_assistance_for_care: null,
};

export type SearchFilters = {
  name: string | null;
  /** Null is the profile's postcode. */
  postcode: string | null;
  radiusKm: number;
  price: PriceFilter | null;
  isAvailable: boolean;
  isCovered: boolean;
};

export type ProviderSearch = SearchFilters & {
  category: ProviderCategory | null;
  benefitCode: string | null;
};

export const DEFAULT_FILTERS: SearchFilters = {
  name: null,
  postcode: null,
  radiusKm: 10,
  price: null,
  isAvailable: false,
  isCovered: false,
};

export const filterFormSchema = z.object({
  name: createOptionalSchema(createTextParser(MAX_NAME_LENGTH)),
  postcode: createOptionalSchema(parsePostcode),
  radiusKm: z.number(),
  price: z.enum(['any', 'free', 'paid']).transform((price) => (price === 'any' ? null : price)),
  isAvailable: z.boolean(),
  isCovered: z.boolean(),
});

export function createSearch(
  filters: SearchFilters,
  { category, benefitCode }: { category?: string; benefitCode?: string } = {},
): ProviderSearch {
  const offerBenefitCode = benefitCode && OFFER_BENEFIT_CODES[benefitCode];
  return {
    ...filters,
    category: PROVIDER_CATEGORIES.find((value) => value === category) ?? null,
    benefitCode: offerBenefitCode === undefined ? (benefitCode ?? null) : offerBenefitCode,
  };
}

/** Tells whether anything but the location and the category narrows `search`. */
export function hasNarrowingFilters(search: ProviderSearch): boolean {
  return Boolean(search.name || search.price || search.benefitCode || search.isAvailable || search.isCovered);
}

/** A default search is fully described by the profile and the category. */
export function isDefaultSearch(search: ProviderSearch): boolean {
  return (
    !hasNarrowingFilters(search) && search.postcode === null && search.radiusKm === DEFAULT_FILTERS.radiusKm
  );
}

export function findWiderRadiusKm(radiusKm: number): number | undefined {
  return RADII_KM.find((candidate) => candidate > radiusKm);
}
