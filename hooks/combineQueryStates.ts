import type { QueryState } from '@/components/ui/QueryBoundary';

/** Presents two queries as one, whose `data` the caller derives from both. */
export function combineQueryStates<Data>(
  data: Data | undefined,
  first: QueryState<unknown>,
  second: QueryState<unknown>,
): QueryState<Data> {
  return {
    data,
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
