import { getStudyDay, type StudyTime } from '../scheduling/studyDay';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../util/time';
import { formatCount } from './numbers';

/** Returns "45 sec", "13 min" or "1 hr 5 min". */
export function formatDuration(durationMs: number): string {
    const seconds = Math.round(durationMs / SECOND_MS);
    const minutes = Math.round(durationMs / MINUTE_MS);
    if (seconds < 60) {
        return `${seconds} sec`;
    }
    if (minutes < 60) {
        return `${minutes} min`;
    }
    const hours = `${Math.floor(minutes / 60)} hr`;
    return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** Returns "in 9 minutes", "in 3 hours", "tomorrow" or "in 4 days" for a future `timestamp`. */
export function formatTimeUntil(timestamp: number, time: StudyTime): string {
    const minutes = Math.max(1, Math.round((timestamp - time.now) / MINUTE_MS));
    if (minutes < 60) {
        return `in ${formatCount(minutes, 'minute')}`;
    }
    const days = getStudyDay(timestamp, time.utcOffsetMinutes) - time.today;
    if (days === 0) {
        return `in ${formatCount(Math.round((timestamp - time.now) / HOUR_MS), 'hour')}`;
    }
    return days === 1 ? 'tomorrow' : `in ${days} days`;
}
