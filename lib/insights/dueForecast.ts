import { getDisplayedDue } from '../scheduling/displayedDue';
import type { CardState } from '../scheduling/scheduler';
import { getStudyDay, type StudyDay, type StudyTime } from '../scheduling/studyDay';
import { getSeenCards } from '../study/activeCards';
import type { StudyData } from '../study/studyData';
import { createRange, groupBy } from '../util/collections';
import type { DailyCount } from './recentActivity';

export const FORECAST_DAY_COUNT = 7;

/** The active cards that fall due on each study day from today. Today includes overdue cards. */
export function computeDueForecast(data: StudyData): DailyCount[] {
    const cardsByDay = groupBy(getSeenCards(data), ({ cardState }) => getDueDay(cardState, data.time));
    return createRange(FORECAST_DAY_COUNT)
        .map((offset) => data.time.today + offset)
        .map((day) => ({ day, count: cardsByDay.get(day)?.length ?? 0 }));
}

function getDueDay(cardState: CardState, { now, today, utcOffsetMinutes }: StudyTime): StudyDay {
    return cardState.due <= now ? today : getStudyDay(getDisplayedDue(cardState, utcOffsetMinutes), utcOffsetMinutes);
}
