import { useMemo } from 'react';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { useToday } from '@/hooks/useToday';
import { type Entitlement, listEntitlements } from '@/lib/benefits/entitlements';
import { assumeCareLevel, getCareFacts } from '@/lib/benefits/facts';
import type { Profile } from '@/lib/profiles/profile';

import { useBenefitRules } from './useBenefitRules';

/** Today's benefits of `profile`, or those that it would have at `assumedCareLevel`. Works signed out. */
export function useEntitlements(
  profile: Profile | undefined,
  assumedCareLevel?: number,
): QueryState<Entitlement[]> {
  const rulesQuery = useBenefitRules();
  const rules = rulesQuery.data;
  const today = useToday();
  const data = useMemo(() => {
    const facts = getCareFacts(profile);
    const assumedFacts = assumedCareLevel ? assumeCareLevel(facts, assumedCareLevel, today) : facts;
    return rules && listEntitlements(rules, assumedFacts, today);
  }, [rules, profile, assumedCareLevel, today]);
  return { ...rulesQuery, data };
}
