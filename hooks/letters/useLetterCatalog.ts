import type { QueryState } from '@/components/ui/QueryBoundary';
import { combineQueryStates } from '@/hooks/combineQueryStates';
import type { LetterContext, LetterTypePublic } from '@/services/api/generated/types.gen';

import { useLetterContext, useLetterTypes } from './useLetters';

export interface LetterCatalog {
  letterTypes: LetterTypePublic[];
  context: LetterContext;
}

/** The letter types together with the profile's context, as one query. */
export function useLetterCatalog(profileId: string): QueryState<LetterCatalog> {
  const letterTypes = useLetterTypes();
  const context = useLetterContext(profileId);
  const data = letterTypes.data && context.data && { letterTypes: letterTypes.data, context: context.data };
  return combineQueryStates(data, letterTypes, context);
}
