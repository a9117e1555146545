/** Hermes has no `Map.groupBy`. Groups keep the order of `items`. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Returns [0, 1, ..., length - 1]. */
export function createRange(length: number): number[] {
    return Array.from({ length }, (_, index) => index);
}
