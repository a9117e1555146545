import type { CardSummary } from '../content/types';
import { getDailyActivity } from '../journal/progress';
import { getDisplayedDue } from '../scheduling/displayedDue';
import { MINUTE_MS } from '../util/time';
import { getActiveCards, getDueSeenCards, getSeenCards, getUnseenCards, type SeenCard } from './activeCards';
import { type StudyData, type StudyScope } from './studyData';

/** Relearning cards count as learning. */
export interface QueueCounts {
    new: number;
    learning: number;
    review: number;
}

export interface NextDue {
    due: number;
    cardCount: number;
}

/** Due learning cards, then due review cards, then today's new cards. */
export function buildQueue(data: StudyData, scope?: StudyScope): CardSummary[] {
    return [...getDueCards(data, scope), ...getUnseenCards(data, scope).slice(0, getNewCardAllowance(data))];
}

/** Learning cards before review cards, each most overdue first. */
export function getDueCards(data: StudyData, scope?: StudyScope): CardSummary[] {
    const getRank = ({ cardState }: SeenCard): number => (cardState.state === 'review' ? 1 : 0);
    return getDueSeenCards(data, scope)
        .sort((left, right) => getRank(left) - getRank(right) || left.cardState.due - right.cardState.due)
        .map(({ card }) => card);
}

export function getNewCardAllowance({ progress, settings, time }: StudyData): number {
    return Math.max(0, settings.newPerDay - getDailyActivity(progress, time.today).newIntroduced);
}

/** The counts of `buildQueue(data)`, without the cost of ordering it. */
export function countTodaysQueue(data: StudyData): QueueCounts {
    const unseenCount = getActiveCards(data).length - getSeenCards(data).length;
    const dueCards = getDueSeenCards(data).map(({ card }) => card);
    return { ...countQueue(data, dueCards), new: Math.min(unseenCount, getNewCardAllowance(data)) };
}

export function countQueue(data: StudyData, queue: readonly CardSummary[]): QueueCounts {
    const counts = { new: 0, learning: 0, review: 0 };
    for (const card of queue) {
        const state = data.progress.cardStates.get(card.id)?.state ?? 'new';
        counts[state === 'relearning' ? 'learning' : state]++;
    }
    return counts;
}

/** The next time a card falls due, with the number of cards that do so within the same minute. */
export function findNextDue(data: StudyData, scope?: StudyScope): NextDue | null {
    const dueTimes = getSeenCards(data, scope)
        .filter(({ cardState }) => cardState.due > data.time.now)
        .map(({ cardState }) => getDisplayedDue(cardState, data.time.utcOffsetMinutes));
    if (dueTimes.length === 0) {
        return null;
    }
    const earliestDue = Math.min(...dueTimes);
    return { due: earliestDue, cardCount: dueTimes.filter((due) => due < earliestDue + MINUTE_MS).length };
}
