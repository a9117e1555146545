import { describe, expect, it, vi } from 'vitest';
import { createTestClock } from '../../test/support/testClock';
import { createTimeSlicer } from './timeSlicer';

describe('createTimeSlicer', () => {
    it.each([
        [7, 0],
        [8, 1],
        [-1000, 1],
    ])('after the clock moves by %i ms, runs a pending timer %i times', async (elapsedMs, expectedCallCount) => {
        const clock = createTestClock();
        const yieldIfNeeded = createTimeSlicer(clock, new AbortController().signal);
        await yieldIfNeeded();
        const timerCallback = vi.fn();
        setTimeout(timerCallback, 0);
        clock.advanceBy(elapsedMs);
        await yieldIfNeeded();
        expect(timerCallback).toHaveBeenCalledTimes(expectedCallCount);
    });

    it('rejects after an abort', async () => {
        const controller = new AbortController();
        const yieldIfNeeded = createTimeSlicer(createTestClock(), controller.signal);
        controller.abort();
        await expect(yieldIfNeeded()).rejects.toThrow('aborted');
    });
});
