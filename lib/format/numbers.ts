export function formatNumber(value: number): string {
    return value.toLocaleString('en-US');
}

/** Returns "1 card" or "1,200 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `ratio` is from 0 to 1. */
export function formatPercent(ratio: number): string {
    return `${Math.round(ratio * 100)}%`;
}
