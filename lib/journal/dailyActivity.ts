import { AGAIN } from '../scheduling/grade';
import type { CardState } from '../scheduling/scheduler';
import type { StudyDay } from '../scheduling/studyDay';
import type { ReviewLog } from './entries';

/** The totals of one study day. Every field is a sum, so one card's contribution can be subtracted. */
export interface DailyActivity {
    reviews: number;
    newIntroduced: number;
    /** Reviews not graded Again. */
    passes: number;
    durationMs: number;
    /** Each card's first review of the day, when made in the review state. */
    retentionAttempts: number;
    retentionPasses: number;
    /** First reviews and reviews graded Again, which take longer than a pass. */
    acquisitions: number;
    acquisitionDurationMs: number;
}

export const NO_ACTIVITY: DailyActivity = {
    reviews: 0,
    newIntroduced: 0,
    passes: 0,
    durationMs: 0,
    retentionAttempts: 0,
    retentionPasses: 0,
    acquisitions: 0,
    acquisitionDurationMs: 0,
};

/** `previous` is the card's state before `log`. */
export function addReviewToActivity(
    activity: DailyActivity,
    log: ReviewLog,
    studyDay: StudyDay,
    previous: CardState | undefined,
): DailyActivity {
    const isPass = log.grade !== AGAIN;
    const isRetentionAttempt = previous?.state === 'review' && previous.lastStudyDay < studyDay;
    const isAcquisition = !previous || !isPass;
    return {
        reviews: activity.reviews + 1,
        newIntroduced: activity.newIntroduced + Number(!previous),
        passes: activity.passes + Number(isPass),
        durationMs: activity.durationMs + log.durationMs,
        retentionAttempts: activity.retentionAttempts + Number(isRetentionAttempt),
        retentionPasses: activity.retentionPasses + Number(isRetentionAttempt && isPass),
        acquisitions: activity.acquisitions + Number(isAcquisition),
        acquisitionDurationMs: activity.acquisitionDurationMs + (isAcquisition ? log.durationMs : 0),
    };
}

export function subtractActivity(total: DailyActivity, contribution: DailyActivity): DailyActivity {
    const difference = { ...total };
    for (const field of Object.keys(contribution) as (keyof DailyActivity)[]) {
        difference[field] -= contribution[field];
    }
    return difference;
}
