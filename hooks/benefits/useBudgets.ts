import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { combineQueryStates } from '@/hooks/combineQueryStates';
import { useToday } from '@/hooks/useToday';
import { getCareFacts } from '@/lib/benefits/facts';
import { type BudgetOverview, getBudgetOverview } from '@/lib/benefits/overview';
import { getCapabilities, type Profile } from '@/lib/profiles/profile';

import { useBenefitRules } from './useBenefitRules';
import { getExpensesOptions } from './useExpenses';

/** What is left today, and each expense's shares. Only the owner gets data. */
export function useBudgets(profile: Profile): QueryState<BudgetOverview> {
  const rulesQuery = useBenefitRules();
  const expensesQuery = useQuery({
    ...getExpensesOptions(profile.id),
    enabled: getCapabilities(profile).canManage,
  });
  const rules = rulesQuery.data;
  const expenses = expensesQuery.data;
  const today = useToday();
  const data = useMemo(
    () => rules && expenses && getBudgetOverview(rules, getCareFacts(profile), expenses, today),
    [rules, expenses, profile, today],
  );
  return combineQueryStates(data, rulesQuery, expensesQuery);
}
