import type { JournalEvent } from './entries';
import { compareEvents } from './ordering';
import type { CardFlag, Progress } from './progress';

/** The result does not depend on the order of `events`. An event with a malformed payload has no effect. */
export function foldEvents(progress: Progress, events: readonly JournalEvent[]): Progress {
    if (events.length === 0) {
        return progress;
    }
    const suspensions = new Map(progress.suspensions);
    const stars = new Map(progress.stars);
    const undoneLogIds = new Set(progress.undoneLogIds);
    const otherEvents = [...progress.otherEvents];
    for (const event of events) {
        const { id, type, at, payload } = event;
        switch (type) {
            case 'suspend':
                applyFlagEvent(suspensions, event, payload.suspended);
                break;
            case 'star':
                applyFlagEvent(stars, event, payload.starred);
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
    return { ...progress, suspensions, stars, undoneLogIds, otherEvents: otherEvents.sort(compareEvents) };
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
