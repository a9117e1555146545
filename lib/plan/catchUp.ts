import { getDueSeenCards } from '../study/activeCards';
import type { StudyData } from '../study/studyData';
import { DAY_MS } from '../util/time';

const SESSION_CARD_COUNT = 50;

/** One or two missed days are not a break. */
const MIN_OVERDUE_MS = 3 * DAY_MS;

/**
 * The ids of the most overdue cards when a break has left more due than one session holds; otherwise null.
 * The break is read from the backlog and not from the last study day, so the offer outlasts its first session.
 */
export function selectCatchUpCardIds(data: StudyData): string[] | null {
    const { now } = data.time;
    const dueCards = getDueSeenCards(data).sort((left, right) => left.cardState.due - right.cardState.due);
    if (dueCards.length <= SESSION_CARD_COUNT || now - dueCards[0].cardState.due < MIN_OVERDUE_MS) {
        return null;
    }
    return dueCards.slice(0, SESSION_CARD_COUNT).map(({ card }) => card.id);
}
