import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from '../lib/util/observable';

/** Like `useSyncExternalStore`, but a hidden screen is not redrawn: it catches up when it regains focus. */
export function useFocusedStore<State>(subscribe: Observable<State>['subscribe'], getState: () => State): State {
    const navigation = useNavigation();
    const subscribeWhileFocused = useCallback(
        (listener: () => void) => {
            const unsubscribeFromStore = subscribe(() => {
                if (navigation.isFocused()) {
                    listener();
                }
            });
            const unsubscribeFromFocus = navigation.addListener('focus', listener);
            return () => {
                unsubscribeFromStore();
                unsubscribeFromFocus();
            };
        },
        [navigation, subscribe],
    );
    return useSyncExternalStore(subscribeWhileFocused, getState);
}
