import type { CardState } from '../scheduling/scheduler';
import type { StudyDay } from '../scheduling/studyDay';
import { NO_ACTIVITY, type DailyActivity } from './dailyActivity';
import type { JournalEvent } from './entries';

/** The latest suspend or star event of a card. */
export interface CardFlag {
    isSet: boolean;
    at: number;
    id: string;
}

export type ProgressEvent = Pick<JournalEvent, 'id' | 'type' | 'at' | 'payload'>;

/**
 * Everything derived from the journal. It is immutable and independent of the bank: screens iterate over the
 * catalog, so the state of a card that the bank lacks is never shown or counted.
 */
export interface Progress {
    cardStates: ReadonlyMap<string, CardState>;
    activityByDay: ReadonlyMap<StudyDay, DailyActivity>;
    suspensions: ReadonlyMap<string, CardFlag>;
    stars: ReadonlyMap<string, CardFlag>;
    undoneLogIds: ReadonlySet<string>;
    /** Events of every other type, such as exam results, oldest first. */
    otherEvents: readonly ProgressEvent[];
}

export const EMPTY_PROGRESS: Progress = {
    cardStates: new Map(),
    activityByDay: new Map(),
    suspensions: new Map(),
    stars: new Map(),
    undoneLogIds: new Set(),
    otherEvents: [],
};

export function isCardSuspended(progress: Progress, cardId: string): boolean {
    return progress.suspensions.get(cardId)?.isSet ?? false;
}

export function isCardStarred(progress: Progress, cardId: string): boolean {
    return progress.stars.get(cardId)?.isSet ?? false;
}

export function getDailyActivity(progress: Progress, day: StudyDay): DailyActivity {
    return progress.activityByDay.get(day) ?? NO_ACTIVITY;
}
