/** A value that loads on first use and is then available synchronously. */
export interface LazyResource<Value> {
    /** Undefined until `load` has succeeded. */
    getValue(): Value | undefined;
    /** Returns the same promise on every call, as React's `use` requires. */
    load(): Promise<Value>;
    /** After a failed load, makes the next `load` try again. */
    clearFailure(): void;
}

export function createLazyResource<Value>(loadValue: () => Promise<Value>): LazyResource<Value> {
    let value: Value | undefined;
    let promise: Promise<Value> | undefined;
    return {
        getValue: () => value,
        load: () => (promise ??= loadValue().then((loaded) => (value = loaded))),
        clearFailure: () => {
            if (value === undefined) {
                promise = undefined;
            }
        },
    };
}
