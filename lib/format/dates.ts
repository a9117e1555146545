import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A `date` value is YYYY-MM-DD and a `time` value is HH:mm. Both are local and carry no time zone. */
export type LocalValueMode = 'date' | 'time';

const STORED_PATTERNS: Record<LocalValueMode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const DISPLAY_PATTERNS: Record<LocalValueMode, string> = { date: 'MMM d, yyyy', time: 'h:mm a' };

/** Any day without a DST change, so that every time of day exists on it. */
const REFERENCE_DATE = '2020-01-15';

/** Reads the local fields of `date`. Going through UTC would shift the day near midnight. */
export function serializeLocalValue(mode: LocalValueMode, date: Date): string {
    return format(date, STORED_PATTERNS[mode]);
}

export function parseLocalValue(mode: LocalValueMode, value: string): Date {
    return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`);
}

/** Returns "Jun 1, 2027" or "7:00 PM". */
export function formatLocalValue(mode: LocalValueMode, value: string): string {
    return format(parseLocalValue(mode, value), DISPLAY_PATTERNS[mode]);
}

/** Returns "Jun 1, 2027, 7:00 PM" in the device's time zone. */
export function formatTimestamp(timestamp: number): string {
    return format(timestamp, `${DISPLAY_PATTERNS.date}, ${DISPLAY_PATTERNS.time}`);
}
