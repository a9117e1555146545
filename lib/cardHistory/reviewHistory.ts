import { isReviewLog, type JournalEntry, type ReviewLog } from '../journal/entries';
import { compareLogs } from '../journal/ordering';
import { scheduleReview, type CardState } from '../scheduling/scheduler';

export interface PastReview {
    log: ReviewLog;
    /** The card's state right after `log`. */
    cardState: CardState;
}

/** Oldest first. States are replayed, because a merge makes the intervals stored in the logs stale. */
export function buildReviewHistory(
    entries: readonly JournalEntry[],
    cardId: string,
    undoneLogIds: ReadonlySet<string>,
): PastReview[] {
    const logs = entries.filter(
        (entry): entry is ReviewLog => isReviewLog(entry) && entry.cardId === cardId && !undoneLogIds.has(entry.id),
    );
    const history: PastReview[] = [];
    for (const log of logs.sort(compareLogs)) {
        history.push({ log, cardState: scheduleReview(history.at(-1)?.cardState, log) });
    }
    return history;
}
