import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import type { Subscribe } from '../lib/util/observable';

/** Like `useSyncExternalStore`, but a hidden screen is not redrawn: it catches up when it regains focus. */
export function useFocusedStore<State>(subscribe: Subscribe, getState: () => State): State {
    return useSyncExternalStore(useFocusedSubscribe(subscribe), getState);
}

/**
 * Calls `listener` on mount, on focus, and for each event of `subscribe` while the screen is focused.
 * The router's `useFocusEffect` would render the caller a second time before its first paint.
 */
export function useFocusedListener(subscribe: Subscribe, listener: () => void): void {
    const subscribeWhileFocused = useFocusedSubscribe(subscribe);
    const callListener = useEffectEvent(listener);
    useEffect(() => {
        callListener();
        return subscribeWhileFocused(() => callListener());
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
