/** Adds `listener`, and returns the function that removes it. */
export type Subscribe = (listener: () => void) => () => void;

/** The shape that `useSyncExternalStore` reads. */
export interface Observable<State> {
    getState(): State;
    subscribe: Subscribe;
}

export interface MutableObservable<State> extends Observable<State> {
    updateState(changes: Partial<State>): void;
}

export function createObservable<State extends object>(initialState: State): MutableObservable<State> {
    let state = initialState;
    const listeners = new Set<() => void>();
    return {
        getState: () => state,
        subscribe: (listener) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        updateState: (changes) => {
            state = { ...state, ...changes };
            listeners.forEach((listener) => listener());
        },
    };
}
