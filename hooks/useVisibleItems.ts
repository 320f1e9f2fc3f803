import { useState } from 'react';

/** Shows the first `initialCount` of `items`. `showMore` adds `pageSize`, and is undefined once all are visible. */
export function useVisibleItems<Item>(
  items: readonly Item[],
  { initialCount = 3, pageSize = 10 } = {},
): { visibleItems: Item[]; showMore?: () => void } {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    showMore: visibleCount < items.length ? () => setVisibleCount(visibleCount + pageSize) : undefined,
  };
}
