import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` items on mount, and all of them from a background render that
 * a tap can interrupt. For a list inside a scroll view, which cannot be virtualized.
 */
export function useDeferredItems<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useDeferredValue(true, false);
  return isComplete ? items : items.slice(0, initialCount);
}
