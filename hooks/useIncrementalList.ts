import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items` in the first render, and all of them from a background render on. */
export function useIncrementalList<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
    const isComplete = useDeferredValue(true, items.length <= initialCount);
    return isComplete ? items : items.slice(0, initialCount);
}
