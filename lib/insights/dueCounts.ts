import { getObjective } from '../content/lookups';
import { getDueCards } from '../study/queue';
import type { StudyData } from '../study/studyData';

/** Due cards by objective id and by domain id. An id with none is absent. */
export function countDueCardsById(data: StudyData): Map<string, number> {
    const counts = new Map<string, number>();
    for (const { objectiveId } of getDueCards(data)) {
        for (const id of [objectiveId, getObjective(data.catalog, objectiveId).domainId]) {
            counts.set(id, (counts.get(id) ?? 0) + 1);
        }
    }
    return counts;
}
