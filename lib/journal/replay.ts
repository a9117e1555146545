import { scheduleReview } from '../scheduling/scheduler';
import { addReviewToActivity, NO_ACTIVITY, subtractActivity } from './dailyActivity';
import { isJournalEvent, isReviewLog, type JournalEntry, type ReviewLog } from './entries';
import { foldEvents } from './foldEvents';
import { compareLogs } from './ordering';
import { EMPTY_PROGRESS, getDailyActivity, type Progress } from './progress';

/** Derives progress from a whole journal, given in any order. */
export function replayJournal(entries: readonly JournalEntry[]): Progress {
    return foldEntries(EMPTY_PROGRESS, entries);
}

/** Folds `entries` on top of `progress`. Valid only when `requiresRefold` is false for them. */
export function foldEntries(progress: Progress, entries: readonly JournalEntry[]): Progress {
    return foldLogs(foldEvents(progress, entries.filter(isJournalEvent)), entries.filter(isReviewLog));
}

/** True when `entries` change a card's past in `progress`: by an undo, or a log older than its latest. */
export function requiresRefold(progress: Progress, entries: readonly JournalEntry[]): boolean {
    const entryIds = new Set<unknown>(entries.map((entry) => entry.id));
    return entries.some((entry) =>
        isReviewLog(entry)
            ? isOutOfOrder(progress, entry)
            : entry.type === 'undo' && !entryIds.has(entry.payload.logId),
    );
}

/** Folds any `entries` by replaying only the cards whose past they change. `history` is what `progress` covers. */
export function refoldEntries(
    progress: Progress,
    history: readonly JournalEntry[],
    entries: readonly JournalEntry[],
): Progress {
    const outOfOrderLogs = entries.filter(isReviewLog).filter((log) => isOutOfOrder(progress, log));
    const affectedCardIds = new Set([...outOfOrderLogs, ...findUndoneLogs(history, entries)].map((log) => log.cardId));
    const affectedLogs = history.filter(
        (entry): entry is ReviewLog => isReviewLog(entry) && affectedCardIds.has(entry.cardId),
    );
    return foldEntries(subtractLogs(progress, affectedLogs, EMPTY_PROGRESS.cardStates), [...affectedLogs, ...entries]);
}

/** Searches from the end of `history`, where an undone log usually is. */
function findUndoneLogs(history: readonly JournalEntry[], entries: readonly JournalEntry[]): ReviewLog[] {
    const { undoneLogIds } = foldEvents(EMPTY_PROGRESS, entries.filter(isJournalEvent));
    const logs: ReviewLog[] = [];
    for (let index = history.length - 1; index >= 0 && logs.length < undoneLogIds.size; index--) {
        const entry = history[index];
        if (isReviewLog(entry) && undoneLogIds.has(entry.id)) {
            logs.push(entry);
        }
    }
    return logs;
}

function isOutOfOrder(progress: Progress, log: ReviewLog): boolean {
    const cardState = progress.cardStates.get(log.cardId);
    return cardState !== undefined && log.reviewedAt <= cardState.lastReview;
}

function foldLogs(progress: Progress, logs: readonly ReviewLog[]): Progress {
    if (logs.length === 0) {
        return progress;
    }
    const cardStates = new Map(progress.cardStates);
    const activityByDay = new Map(progress.activityByDay);
    for (const log of logs.filter(({ id }) => !progress.undoneLogIds.has(id)).sort(compareLogs)) {
        const previous = cardStates.get(log.cardId);
        const next = scheduleReview(previous, log);
        const day = next.lastStudyDay;
        cardStates.set(log.cardId, next);
        activityByDay.set(day, addReviewToActivity(activityByDay.get(day) ?? NO_ACTIVITY, log, day, previous));
    }
    return { ...progress, cardStates, activityByDay };
}

/** Removes the effect of `logs`, which must be all the logs of their cards since `initialStates`. */
export function subtractLogs(
    progress: Progress,
    logs: readonly ReviewLog[],
    initialStates: Progress['cardStates'],
): Progress {
    const contribution = foldLogs(
        { ...EMPTY_PROGRESS, cardStates: initialStates, undoneLogIds: progress.undoneLogIds },
        logs,
    );
    const cardStates = new Map(progress.cardStates);
    const activityByDay = new Map(progress.activityByDay);
    for (const cardId of contribution.cardStates.keys()) {
        const initialState = initialStates.get(cardId);
        if (initialState) {
            cardStates.set(cardId, initialState);
        } else {
            cardStates.delete(cardId);
        }
    }
    for (const [day, activity] of contribution.activityByDay) {
        const remainder = subtractActivity(getDailyActivity(progress, day), activity);
        if (remainder.reviews === 0) {
            activityByDay.delete(day);
        } else {
            activityByDay.set(day, remainder);
        }
    }
    return { ...progress, cardStates, activityByDay };
}
