import { useState } from 'react';

const STEP_SIZE = 10;

/** Shows the first `initialCount` of `items`. `showMore` is undefined once all of them are visible. */
export function useGrowingList<Item>(
  items: readonly Item[],
  initialCount = 3,
): { visibleItems: Item[]; showMore?: () => void } {
  const [count, setCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, count),
    showMore: count < items.length ? () => setCount(count + STEP_SIZE) : undefined,
  };
}
