import { formatLocalValue, formatTimestamp } from '../format/dates';
import { formatTimeUntil } from '../format/durations';
import { formatCount } from '../format/numbers';
import { getDisplayedDue } from '../scheduling/displayedDue';
import { AGAIN } from '../scheduling/grade';
import { getRetrievabilityAt, type CardState } from '../scheduling/scheduler';
import { formatStudyDay, getStudyDay, type StudyTime } from '../scheduling/studyDay';
import { MINUTE_MS } from '../util/time';

/** Returns "Due in 4 days", "Due now" or "Overdue by 3 days". */
export function describeDue(cardState: CardState, time: StudyTime): string {
    const displayedDue = getDisplayedDue(cardState, time.utcOffsetMinutes);
    if (cardState.due > time.now) {
        return `Due ${formatTimeUntil(displayedDue, time)}`;
    }
    const overdueDays = time.today - getStudyDay(displayedDue, time.utcOffsetMinutes);
    return overdueDays > 0 ? `Overdue by ${formatCount(overdueDays, 'day')}` : 'Due now';
}

/** A review card is due on a day; a card in a step is due at a time. */
export function formatDueDate({ state, due, lastStudyDay, scheduledDays }: CardState): string {
    return state === 'review'
        ? formatLocalValue('date', formatStudyDay(lastStudyDay + scheduledDays))
        : formatTimestamp(due);
}

export function describeRecall(cardState: CardState, now: number): string {
    // Retrievability is 100% right after any review, even a failed one.
    if (cardState.lastGrade === AGAIN) {
        return 'You missed this card last time, so it fades quickly until you get it right.';
    }
    const retrievability = getRetrievabilityAt(cardState, now);
    if (retrievability >= 0.9) {
        return 'You would very likely recall this card now.';
    }
    if (retrievability >= 0.7) {
        return 'You would probably recall this card now, but it is fading.';
    }
    return retrievability >= 0.5 ? 'You could easily miss this card now.' : 'You have probably forgotten this card.';
}

/** The wait that a review scheduled: "10 minutes" or "4 days". */
export function describeInterval({ state, scheduledDays, due, lastReview }: CardState): string {
    return state === 'review'
        ? formatCount(scheduledDays, 'day')
        : formatCount((due - lastReview) / MINUTE_MS, 'minute');
}
