const STEP_FACTORS = [1, 2, 5];
const MAX_INTERVAL_COUNT = 4;

/** With fewer, chart-kit would split the range in two, and a range of 0 to 1 would get a tick at 0.5. */
const MIN_INTERVAL_COUNT = 2;

export interface ValueAxis {
    maximum: number;
    intervalCount: number;
}

/** An axis from 0 that covers `values`, with ticks at a whole step of 1, 2 or 5 times a power of ten. */
export function computeValueAxis(values: readonly number[]): ValueAxis {
    const largestValue = Math.max(0, ...values);
    const minimumStep = Math.max(1, largestValue / MAX_INTERVAL_COUNT);
    const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
    const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minimumStep) ?? 10);
    const intervalCount = Math.max(MIN_INTERVAL_COUNT, Math.ceil(largestValue / step));
    return { maximum: step * intervalCount, intervalCount };
}
