import { yieldToEventLoop } from './async';

/** Calls `mapSlice` on consecutive slices of `items`, and lets input and rendering run between the calls. */
export async function mapSlices<Item, Result>(
    items: readonly Item[],
    sliceLength: number,
    mapSlice: (slice: Item[]) => Result,
): Promise<Result[]> {
    const results: Result[] = [];
    for (let offset = 0; offset < items.length; offset += sliceLength) {
        if (offset > 0) {
            await yieldToEventLoop();
        }
        results.push(mapSlice(items.slice(offset, offset + sliceLength)));
    }
    return results;
}
