import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

/** Returns a ref for a list that scrolls back to its top whenever `resetKey` changes. */
export function useScrollReset(resetKey: unknown): RefObject<FlatList | null> {
    const listRef = useRef<FlatList>(null);
    const previousKey = useRef(resetKey);
    useEffect(() => {
        if (previousKey.current !== resetKey) {
            previousKey.current = resetKey;
            listRef.current?.scrollToOffset({ offset: 0, animated: false });
        }
    }, [resetKey]);
    return listRef;
}
