import { useQuery } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { GlossaryTerm } from '@/lib/guidance/types';
import {
  listArticlesOptions,
  listGlossaryTermsOptions,
  listHelpLinesOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

/** The library is large and rarely changes. Each app start and pull to refresh still fetch it. */
const STALE_TIME_MS = hoursToMilliseconds(12);

export function useArticles() {
  return useQuery({ ...listArticlesOptions(), staleTime: STALE_TIME_MS });
}

export function useGlossaryTerms() {
  return useQuery({ ...listGlossaryTermsOptions(), staleTime: STALE_TIME_MS });
}

export function useHelpLines() {
  return useQuery({ ...listHelpLinesOptions(), staleTime: STALE_TIME_MS });
}

export function useGlossaryTerm(code: string): GlossaryTerm | undefined {
  return useGlossaryTerms().data?.find((term) => term.code === code);
}
