import type { ReviewLog } from '../journal/entries';
import { AGAIN } from '../scheduling/grade';
import { sumBy } from '../util/math';

export interface SessionTotals {
    /** Distinct cards. */
    cardCount: number;
    /** The share of answers that were not Again. */
    accuracy: number;
    durationMs: number;
}

/** Returns null for a session without an answer. */
export function computeSessionTotals(logs: readonly ReviewLog[]): SessionTotals | null {
    if (logs.length === 0) {
        return null;
    }
    return {
        cardCount: new Set(logs.map((log) => log.cardId)).size,
        accuracy: logs.filter((log) => log.grade !== AGAIN).length / logs.length,
        durationMs: sumBy(logs, (log) => log.durationMs),
    };
}
