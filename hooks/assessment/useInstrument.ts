import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Instrument } from '@/lib/assessment/types';
import { getAssessmentInstrumentOptions } from '@/services/api/generated/@tanstack/react-query.gen';

const STALE_TIME_MS = 3_600_000;

/** The criteria and rule sets. Public, and cached for use offline. */
export function useInstrument(): UseQueryResult<Instrument, unknown> {
  return useQuery({ ...getAssessmentInstrumentOptions(), staleTime: STALE_TIME_MS });
}
