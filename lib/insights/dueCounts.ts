import { getObjective } from '../content/lookups';
import { getDueSeenCards } from '../study/activeCards';
import type { StudyData } from '../study/studyData';
import { groupBy } from '../util/collections';

/** Due cards by objective id and by domain id. An id with none is absent. */
export function countDueCardsById(data: StudyData): Map<string, number> {
    const counts = new Map<string, number>();
    for (const [objectiveId, dueCards] of groupBy(getDueSeenCards(data), ({ card }) => card.objectiveId)) {
        const { domainId } = getObjective(data.catalog, objectiveId);
        counts.set(objectiveId, dueCards.length);
        counts.set(domainId, (counts.get(domainId) ?? 0) + dueCards.length);
    }
    return counts;
}
