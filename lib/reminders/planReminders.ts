import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { getSeenCards } from '../study/activeCards';
import type { StudyData } from '../study/studyData';
import { createRange } from '../util/collections';

/** Below the 64 pending notifications that iOS keeps. */
const PLANNED_DAY_COUNT = 30;

export interface Reminder {
    fireAt: number;
    dueCount: number;
}

/** A local notification cannot count when it fires, so each day gets its own, with the count due by that time. */
export function planReminders(data: StudyData): Reminder[] {
    if (!data.settings.reminderEnabled) {
        return [];
    }
    const dueTimes = getSeenCards(data).map(({ cardState }) => cardState.due);
    return listFireTimes(data.settings.reminderTime, data.time.now)
        .map((fireAt) => ({ fireAt, dueCount: dueTimes.filter((due) => due <= fireAt).length }))
        .filter(({ dueCount }) => dueCount > 0);
}

/** Steps by calendar days, which keeps the local time across a DST change. */
function listFireTimes(reminderTime: string, now: number): number[] {
    const [hours, minutes] = reminderTime.split(':').map(Number);
    return createRange(PLANNED_DAY_COUNT + 1)
        .map((dayOffset) => set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime())
        .filter((fireAt) => fireAt > now)
        .slice(0, PLANNED_DAY_COUNT);
}
