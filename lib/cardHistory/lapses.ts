import type { CardState } from '../scheduling/scheduler';

export const FREQUENT_LAPSE_COUNT = 4;

/** True for a card that the app shows as "Keeps slipping". */
export function hasFrequentLapses(cardState: CardState | undefined): boolean {
    return (cardState?.lapses ?? 0) >= FREQUENT_LAPSE_COUNT;
}
