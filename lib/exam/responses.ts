/**
 * A user's answer to one item, as indexes into the item's stored order, so that it is independent of shuffling.
 * choice and select: the chosen options. order: the placed steps, first to last.
 * match and table: the chosen option of each blank, or null.
 */
export type ItemResponse = readonly (number | null)[];

export const EMPTY_RESPONSE: ItemResponse = [];

/** Appends `index` to a select or order response, or removes it when present. */
export function toggleIndex(response: ItemResponse, index: number): ItemResponse {
    return response.includes(index) ? response.filter((value) => value !== index) : [...response, index];
}

/** Swaps a placed step with the one before it. */
export function moveStepUp(response: ItemResponse, stepIndex: number): ItemResponse {
    const position = response.indexOf(stepIndex);
    if (position < 1) {
        return response;
    }
    return [...response.slice(0, position - 1), stepIndex, response[position - 1], ...response.slice(position + 1)];
}

export function getBlankValue(response: ItemResponse, blankIndex: number): number | null {
    return response[blankIndex] ?? null;
}

export function fillBlank(response: ItemResponse, blankIndex: number, optionIndex: number): ItemResponse {
    const length = Math.max(response.length, blankIndex + 1);
    return Array.from({ length }, (_, index) => (index === blankIndex ? optionIndex : getBlankValue(response, index)));
}
