import { useDeferredValue, useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { createSearch, type Searchable } from '@/lib/guidance/search';

/** Returns the matches of `query`, or null while it is blank. The index is built on the first keystroke. */
export function useSearchResults<Item extends Searchable>(
  items: readonly Item[],
  query: string,
): Item[] | null {
  const { language } = useFormat();
  const deferredQuery = useDeferredValue(query).trim();
  const hasQuery = deferredQuery !== '';
  const search = useMemo(
    () => (hasQuery ? createSearch(items, language) : null),
    [items, language, hasQuery],
  );
  return useMemo(() => search?.(deferredQuery) ?? null, [search, deferredQuery]);
}
