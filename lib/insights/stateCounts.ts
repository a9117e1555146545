import type { CardSummary } from '../content/types';
import { isCardSuspended, type Progress } from '../journal/progress';
import { getStateName, type CardStateName } from '../scheduling/scheduler';

export type StateCounts = Record<CardStateName | 'suspended', number>;

/** A suspended card counts only as suspended, so the counts add up to `cards.length`. */
export function countCardsByState(progress: Progress, cards: readonly CardSummary[]): StateCounts {
    const counts = { new: 0, learning: 0, review: 0, relearning: 0, suspended: 0 };
    for (const { id } of cards) {
        counts[isCardSuspended(progress, id) ? 'suspended' : getStateName(progress.cardStates.get(id))]++;
    }
    return counts;
}
