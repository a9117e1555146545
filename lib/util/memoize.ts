/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Input extends object, Result>(
    compute: (input: Input) => Result,
): (input: Input) => Result {
    const cache = new WeakMap<Input, Result>();
    return (input) => {
        if (!cache.has(input)) {
            cache.set(input, compute(input));
        }
        return cache.get(input) as Result;
    };
}
