import type { JournalEvent, ReviewLog } from './entries';

type EventOrderFields = Pick<JournalEvent, 'at' | 'id'>;

/** Replay order. The id breaks ties, so that every device sorts alike. */
export function compareLogs(left: ReviewLog, right: ReviewLog): number {
    return left.reviewedAt - right.reviewedAt || compareIds(left.id, right.id);
}

export function compareEvents(left: EventOrderFields, right: EventOrderFields): number {
    return left.at - right.at || compareIds(left.id, right.id);
}

/** Code-unit order: `localeCompare` varies with the device's locale. */
function compareIds(left: string, right: string): number {
    return Number(left > right) - Number(left < right);
}
