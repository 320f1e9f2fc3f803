import type { QueryState } from '@/components/ui/QueryBoundary';
import { useBenefitRules } from '@/hooks/benefits/useBenefitRules';
import { useBudgets } from '@/hooks/benefits/useBudgets';
import { useEntitlements } from '@/hooks/benefits/useEntitlements';
import { useToday } from '@/hooks/useToday';
import { getCareFacts } from '@/lib/benefits/facts';
import type { Profile } from '@/lib/profiles/profile';
import type { Funding } from '@/lib/providers/funding';

export function useFunding(profile: Profile): QueryState<Funding> {
  const { data: rules, error, refetch } = useBenefitRules();
  const entitlements = useEntitlements(profile).data;
  const balances = useBudgets(profile).data?.balances ?? null;
  const today = useToday();
  return {
    data: rules && entitlements && { rules, entitlements, balances, today, facts: getCareFacts(profile) },
    error,
    refetch,
  };
}
