import { useState } from 'react';

import { useTabParams } from '@/hooks/useTabParams';
import {
  createSearch,
  DEFAULT_FILTERS,
  type ProviderSearch,
  type SearchFilters,
} from '@/lib/providers/search';
import type { ProviderCategory } from '@/lib/providers/types';

export interface SearchState {
  search: ProviderSearch;
  updateFilters: (changes: Partial<SearchFilters>) => void;
  setCategory: (category: ProviderCategory | null) => void;
  clearBenefitCode: () => void;
  /** Keeps the location and the category. */
  clearNarrowingFilters: () => void;
}

/** The category and the benefit are parameters of the tab, so that other screens can set them. */
export function useSearchState(): SearchState {
  const [params, setParams] = useTabParams<'Providers'>();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const clearBenefitCode = () => setParams({ benefitCode: undefined });
  return {
    search: createSearch(filters, params),
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    setCategory: (category) => setParams({ category: category ?? undefined, benefitCode: undefined }),
    clearBenefitCode,
    clearNarrowingFilters() {
      setFilters({ ...DEFAULT_FILTERS, postcode: filters.postcode, radiusKm: filters.radiusKm });
      clearBenefitCode();
    },
  };
}
