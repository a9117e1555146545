import { format } from 'date-fns/format';
import { formatStudyDay, type StudyDay } from '../scheduling/studyDay';
import { parseLocalValue } from './dates';

const LABEL_PATTERNS = { dayOfMonth: 'd', weekday: 'EEE', date: 'MMM d', weekdayAndDate: 'EEE, MMM d' };

/** Returns "1", "Mon", "Mar 1" or "Mon, Mar 1". */
export function formatDayLabel(day: StudyDay, style: keyof typeof LABEL_PATTERNS): string {
    return format(parseLocalValue('date', formatStudyDay(day)), LABEL_PATTERNS[style]);
}
