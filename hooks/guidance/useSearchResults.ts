import { useDeferredValue, useMemo } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { createSearch, type Searchable } from '@/lib/guidance/search';

/** Returns the matches of `query`, or null while it is blank. */
export function useSearchResults<Item extends Searchable>(
  items: readonly Item[],
  query: string,
): Item[] | null {
  const { language } = useFormat();
  const deferredQuery = useDeferredValue(query).trim();
  const search = useMemo(() => createSearch(items, language), [items, language]);
  return useMemo(() => (deferredQuery === '' ? null : search(deferredQuery)), [search, deferredQuery]);
}
