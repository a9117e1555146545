import { createReviewInput } from '../journal/actions';
import type { UserStore } from '../journal/userStore';
import type { Grade } from '../scheduling/grade';
import { scheduleReview } from '../scheduling/scheduler';
import { MINUTE_MS } from '../util/time';

export interface Interval {
    amount: number;
    unit: 'minute' | 'day';
}

/** The interval that `grade` would give if it were recorded now. */
export function previewInterval(store: UserStore, cardId: string, grade: Grade): Interval {
    const previous = store.getProgress().cardStates.get(cardId);
    const next = scheduleReview(previous, createReviewInput(store, cardId, grade));
    return next.state === 'review'
        ? { amount: next.scheduledDays, unit: 'day' }
        : { amount: (next.due - next.lastReview) / MINUTE_MS, unit: 'minute' };
}
