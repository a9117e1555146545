import type { CardSummary } from '../content/types';
import type { ReviewLog } from '../journal/entries';
import { getActiveCards } from './activeCards';
import { buildQueue, getDueCards } from './queue';
import { type StudyData, type StudyScope } from './studyData';

/**
 * What a session has left to show, given its `logs` so far. Chosen cards are each shown once, in the given
 * order and whether due or not; one that falls due again during the session comes first.
 */
export function buildSessionQueue(data: StudyData, scope: StudyScope, logs: readonly ReviewLog[]): CardSummary[] {
    if (!scope.cardIds) {
        return buildQueue(data, scope);
    }
    const gradedIds = logs.map((log) => log.cardId);
    const remainingIds = scope.cardIds.filter((cardId) => !gradedIds.includes(cardId));
    const remainingCards = [...getActiveCards(data, { cardIds: remainingIds })].sort(
        (left, right) => remainingIds.indexOf(left.id) - remainingIds.indexOf(right.id),
    );
    return [...getDueCards(data, { cardIds: gradedIds }), ...remainingCards];
}
