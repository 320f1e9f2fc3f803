import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { QueryState } from '@/components/ui/QueryBoundary';
import { combineQueryStates } from '@/hooks/combineQueryStates';
import type { BenefitRules } from '@/lib/benefits/types';
import {
  listBenefitsOptions,
  listLegalParametersOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';

export function useBenefitRules(): QueryState<BenefitRules> {
  const benefitsQuery = useQuery(listBenefitsOptions());
  const parametersQuery = useQuery(listLegalParametersOptions());
  const benefits = benefitsQuery.data;
  const parameters = parametersQuery.data;
  const data = useMemo(() => benefits && parameters && { benefits, parameters }, [benefits, parameters]);
  return combineQueryStates(data, benefitsQuery, parametersQuery);
}
