import { yieldToEventLoop } from '../util/async';

const MIN_SLICE_LENGTH = 500_000;

/**
 * Passes `text` to `writeSlice` in order, and lets input and rendering run between the calls.
 * A slice ends at a line end, so that no surrogate pair is split.
 */
export async function writeTextInSlices(text: string, writeSlice: (slice: string) => void): Promise<void> {
    let start = 0;
    while (start < text.length) {
        if (start > 0) {
            await yieldToEventLoop();
        }
        const lineEnd = text.indexOf('\n', start + MIN_SLICE_LENGTH);
        const end = lineEnd < 0 ? text.length : lineEnd + 1;
        writeSlice(text.slice(start, end));
        start = end;
    }
}
