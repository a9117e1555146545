export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejected task does not stop later ones. */
export function createTaskQueue(): EnqueueTask {
    let tail: Promise<unknown> = Promise.resolve();
    return (task) => {
        const result = tail.then(task);
        tail = result.catch(() => undefined);
        return result;
    };
}

/** Lets input and rendering run between slices of long work. Phones have no workers. */
export function yieldToEventLoop(delayMs = 0): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Like `Promise.all`, but rejects only after every one of `promises` has settled. */
export async function waitForAll<Promises extends readonly unknown[] | []>(
    promises: Promises,
): Promise<{ -readonly [Index in keyof Promises]: Awaited<Promises[Index]> }> {
    await Promise.allSettled(promises);
    return Promise.all(promises);
}
