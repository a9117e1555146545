import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import type { Subscribe } from '../lib/util/observable';

/** Like `useSyncExternalStore`, but a hidden screen is not re-rendered: it catches up when it regains focus. */
export function useFocusedStore<State>(subscribe: Subscribe, getState: () => State): State {
    return useSyncExternalStore(useFocusedSubscribe(subscribe), getState);
}

/**
 * Calls `listener` on mount, on focus, and for each event of `subscribe` while the screen is focused.
 * The router's `useFocusEffect` would render the caller a second time before its first paint.
 */
export function useFocusedListener(subscribe: Subscribe, listener: () => void): void {
    const subscribeWhileFocused = useFocusedSubscribe(subscribe);
    // A ref, because React 19.2 never updates a `useEffectEvent` inside a memoized component.
    const listenerRef = useRef(listener);
    useEffect(() => {
        listenerRef.current = listener;
    });
    useEffect(() => {
        listenerRef.current();
        return subscribeWhileFocused(() => listenerRef.current());
    }, [subscribeWhileFocused]);
}

function useFocusedSubscribe(subscribe: Subscribe): Subscribe {
    const navigation = useNavigation();
    return useCallback(
        (listener) => {
            const unsubscribeFromSource = subscribe(() => {
                if (navigation.isFocused()) {
                    listener();
                }
            });
            const unsubscribeFromFocus = navigation.addListener('focus', listener);
            return () => {
                unsubscribeFromSource();
                unsubscribeFromFocus();
            };
        },
        [navigation, subscribe],
    );
}
