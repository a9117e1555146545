import type { JournalEvent } from './entries';
import { compareEvents } from './ordering';
import type { CardFlag, Progress } from './progress';

/** The result does not depend on the order of `events`. An event with a malformed payload has no effect. */
export function foldEvents(progress: Progress, events: readonly JournalEvent[]): Progress {
    if (events.length === 0) {
        return progress;
    }
    const suspendEvents: JournalEvent[] = [];
    const starEvents: JournalEvent[] = [];
    const undoneLogIds = new Set(progress.undoneLogIds);
    const otherEvents = [...progress.otherEvents];
    for (const event of events) {
        const { id, type, at, payload } = event;
        switch (type) {
            case 'suspend':
                suspendEvents.push(event);
                break;
            case 'star':
                starEvents.push(event);
                break;
            case 'undo':
                if (typeof payload.logId === 'string') {
                    undoneLogIds.add(payload.logId);
                }
                break;
            default:
                otherEvents.push({ id, type, at, payload });
        }
    }
    return {
        ...progress,
        suspensions: foldFlagEvents(progress.suspensions, suspendEvents, 'suspended'),
        stars: foldFlagEvents(progress.stars, starEvents, 'starred'),
        undoneLogIds,
        otherEvents: otherEvents.sort(compareEvents),
    };
}

/** Returns `flags` itself when there are no `events`, which keeps the caches that depend on it valid. */
function foldFlagEvents(
    flags: ReadonlyMap<string, CardFlag>,
    events: readonly JournalEvent[],
    payloadField: string,
): ReadonlyMap<string, CardFlag> {
    if (events.length === 0) {
        return flags;
    }
    const nextFlags = new Map(flags);
    for (const event of events) {
        applyFlagEvent(nextFlags, event, event.payload[payloadField]);
    }
    return nextFlags;
}

function applyFlagEvent(flags: Map<string, CardFlag>, event: JournalEvent, isSet: unknown): void {
    const { cardId } = event.payload;
    if (typeof cardId !== 'string' || typeof isSet !== 'boolean') {
        return;
    }
    const current = flags.get(cardId);
    if (!current || compareEvents(current, event) < 0) {
        flags.set(cardId, { isSet, at: event.at, id: event.id });
    }
}
