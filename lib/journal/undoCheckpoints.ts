import type { CardState } from '../scheduling/scheduler';
import { isJournalEvent, isReviewLog, type JournalEntry, type ReviewLog } from './entries';
import type { Progress } from './progress';
import { subtractLogs } from './replay';

interface Checkpoint {
    log: ReviewLog;
    /** Undefined for a new card. */
    stateBefore: CardState | undefined;
    stateAfter: CardState | undefined;
}

/** The card states around each grade since launch, so that an undo does not have to read the card's history. */
export class UndoCheckpoints {
    private readonly checkpointsByLogId = new Map<unknown, Checkpoint>();

    /** Keeps a checkpoint when `entries` is a single log, which was folded in order from `before` to `after`. */
    recordFold(entries: readonly JournalEntry[], before: Progress, after: Progress): void {
        const [log] = entries;
        if (entries.length === 1 && isReviewLog(log)) {
            this.checkpointsByLogId.set(log.id, {
                log,
                stateBefore: before.cardStates.get(log.cardId),
                stateAfter: after.cardStates.get(log.cardId),
            });
        }
    }

    /**
     * Returns `progress` without the log that `entries` undoes. Returns null unless `entries` is a single undo of a
     * log with a checkpoint, whose card has not changed since.
     */
    revertUndoneLog(entries: readonly JournalEntry[], progress: Progress): Progress | null {
        const [event] = entries;
        const isSingleUndo = entries.length === 1 && isJournalEvent(event) && event.type === 'undo';
        const checkpoint = isSingleUndo ? this.checkpointsByLogId.get(event.payload.logId) : undefined;
        if (!checkpoint || progress.cardStates.get(checkpoint.log.cardId) !== checkpoint.stateAfter) {
            return null;
        }
        const { log, stateBefore } = checkpoint;
        return subtractLogs(progress, [log], new Map(stateBefore ? [[log.cardId, stateBefore]] : []));
    }
}
