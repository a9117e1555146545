import { getDailyActivity } from '../journal/progress';
import { NEW_PER_DAY_RANGE } from '../settings/settings';
import { getUnseenCards } from '../study/activeCards';
import { getNewCardAllowance } from '../study/queue';
import type { StudyData } from '../study/studyData';

/** How far the new-card limit gets through a set of unseen cards before the exam. */
export interface Coverage {
    unseenCount: number;
    /** Cards that are still unseen on exam day. */
    unreachedCount: number;
    /** The lowest limit that reaches every card; null when the highest allowed limit does not. */
    requiredNewPerDay: number | null;
}

export interface Pace {
    core: Coverage;
    all: Coverage;
    /** Days from the last new card to the exam; null when some cards are not reached. */
    spareDayCount: number | null;
}

/** `dayCount` is the number of study days before the exam, today included. It must be at least 1. */
export function computePace(data: StudyData, dayCount: number): Pace {
    const unseenCards = getUnseenCards(data);
    const all = computeCoverage(data, unseenCards.length, dayCount);
    return {
        // Core cards are introduced first, so the other cards never delay them.
        core: computeCoverage(data, unseenCards.filter((card) => card.core).length, dayCount),
        all,
        spareDayCount: all.unreachedCount > 0 ? null : dayCount - countDaysAfterToday(data, all.unseenCount),
    };
}

function computeCoverage(data: StudyData, unseenCount: number, dayCount: number): Coverage {
    const capacity = getNewCardAllowance(data) + data.settings.newPerDay * (dayCount - 1);
    const requiredNewPerDay = computeRequiredLimit(data, unseenCount, dayCount);
    return {
        unseenCount,
        unreachedCount: Math.max(0, unseenCount - capacity),
        requiredNewPerDay: requiredNewPerDay <= NEW_PER_DAY_RANGE.maximum ? requiredNewPerDay : null,
    };
}

function computeRequiredLimit({ progress, time }: StudyData, unseenCount: number, dayCount: number): number {
    if (unseenCount === 0) {
        return 0;
    }
    // Cards already introduced today count against any limit, and may use up all of today's share.
    const startingToday = (unseenCount + getDailyActivity(progress, time.today).newIntroduced) / dayCount;
    const startingTomorrow = unseenCount / (dayCount - 1);
    return Math.ceil(Math.min(startingToday, startingTomorrow));
}

function countDaysAfterToday(data: StudyData, unseenCount: number): number {
    const remainingCount = unseenCount - getNewCardAllowance(data);
    return remainingCount > 0 ? Math.ceil(remainingCount / data.settings.newPerDay) : 0;
}
