import { formatPercent } from '../../lib/format/numbers';

/** A rate with nothing to measure is null, and shows as a dash rather than as 0%. */
export function formatRate(rate: number | null): string {
    return rate === null ? '–' : formatPercent(rate);
}
