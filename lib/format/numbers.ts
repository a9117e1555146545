/** `value` is an integer. The first call of `toLocaleString` would load locale data during start-up. */
export function formatNumber(value: number): string {
    return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 card" or "1,200 cards". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `ratio` is from 0 to 1. */
export function formatPercent(ratio: number): string {
    return `${Math.round(ratio * 100)}%`;
}
