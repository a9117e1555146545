import { DAY_MS, HOUR_MS, MINUTE_MS, type Clock } from '../util/time';

/** Days since 1970-01-01 on the local calendar, where each day starts at 04:00. */
export type StudyDay = number;

/** An instant together with its study day on this device. */
export interface StudyTime {
    now: number;
    today: StudyDay;
    utcOffsetMinutes: number;
}

const DAY_BOUNDARY_MS = 4 * HOUR_MS;

/** `utcOffsetMinutes` must be the offset at `timestamp`, which keeps the boundary at 04:00 on DST days. */
export function getStudyDay(timestamp: number, utcOffsetMinutes: number): StudyDay {
    return Math.floor((timestamp + utcOffsetMinutes * MINUTE_MS - DAY_BOUNDARY_MS) / DAY_MS);
}

export function getStudyDayStart(day: StudyDay, utcOffsetMinutes: number): number {
    return day * DAY_MS + DAY_BOUNDARY_MS - utcOffsetMinutes * MINUTE_MS;
}

export function getStudyTime(clock: Clock, now: number = clock.now()): StudyTime {
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(now);
    return { now, today: getStudyDay(now, utcOffsetMinutes), utcOffsetMinutes };
}

/** Returns YYYY-MM-DD. */
export function formatStudyDay(day: StudyDay): string {
    return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** `isoDate` is YYYY-MM-DD. */
export function parseStudyDay(isoDate: string): StudyDay {
    return Date.parse(isoDate) / DAY_MS;
}
