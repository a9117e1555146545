import { getDomainObjectives, getObjectiveCards } from '../content/lookups';
import type { CardSummary, Catalog, Objective } from '../content/types';
import type { Progress } from '../journal/progress';
import { isObjectiveUnlocked } from '../purchase/locks';
import { AGAIN } from '../scheduling/grade';
import { getRetrievabilityAt } from '../scheduling/scheduler';
import type { StudyData } from '../study/studyData';
import { sumBy } from '../util/math';
import { DAY_MS } from '../util/time';

/** Mastery is high right after any review, even a failed one, so weakness is judged this far ahead. */
const WEAKNESS_HORIZON_MS = 7 * DAY_MS;

/** Above every real mastery, so that objectives not yet started rank last. */
const NOT_STARTED_RANK = 2;

export interface ObjectiveMastery {
    objective: Objective;
    /** From 0 to 1; null when no card has been seen. */
    mastery: number | null;
    /** Cards whose last grade was Again. */
    missedCount: number;
}

/** The mean retrievability of the seen cards times the share seen, which is the mean with unseen cards as 0. */
export function computeMastery(progress: Progress, cards: readonly CardSummary[], timestamp: number): number | null {
    if (!cards.some((card) => progress.cardStates.has(card.id))) {
        return null;
    }
    return sumBy(cards, (card) => getRetrievabilityAt(progress.cardStates.get(card.id), timestamp)) / cards.length;
}

export function getObjectiveMastery({ catalog, progress, time }: StudyData, objective: Objective): ObjectiveMastery {
    const cards = getObjectiveCards(catalog, objective.id);
    return {
        objective,
        mastery: computeMastery(progress, cards, time.now),
        missedCount: cards.filter((card) => progress.cardStates.get(card.id)?.lastGrade === AGAIN).length,
    };
}

/** The same formula over all of the domain's cards. */
export function getDomainMastery({ catalog, progress, time }: StudyData, domainId: string): number | null {
    const cards = getDomainObjectives(catalog, domainId).flatMap(({ id }) => getObjectiveCards(catalog, id));
    return computeMastery(progress, cards, time.now);
}

export function isObjectiveStarted(catalog: Catalog, progress: Progress, objectiveId: string): boolean {
    return getObjectiveCards(catalog, objectiveId).some((card) => progress.cardStates.has(card.id));
}

/** The unlocked objectives, weakest first, with those not yet started at the end. */
export function rankWeakestObjectives({ catalog, progress, isPro, time }: StudyData): Objective[] {
    return catalog.objectives
        .filter((objective) => isObjectiveUnlocked(catalog, objective.id, isPro))
        .map((objective) => {
            const cards = getObjectiveCards(catalog, objective.id);
            return {
                objective,
                rank: computeMastery(progress, cards, time.now + WEAKNESS_HORIZON_MS) ?? NOT_STARTED_RANK,
            };
        })
        .sort((left, right) => left.rank - right.rank)
        .map(({ objective }) => objective);
}
