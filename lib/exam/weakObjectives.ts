import type { CardSummary, Objective } from '../content/types';
import { isObjectiveUnlocked } from '../purchase/locks';
import { getRetrievabilityAt } from '../scheduling/scheduler';
import { getActiveCards } from '../study/activeCards';
import { type StudyData } from '../study/studyData';
import type { ExamAnswer } from './answers';
import { computeObjectiveScores, type ObjectiveScore, type Score } from './scoreBreakdown';

const MAX_WEAK_OBJECTIVES = 5;
const SESSION_CARD_COUNT = 25;

/** The unlocked objectives that lost the most points. By percentage, one slip on a lone question would rank first. */
export function findWeakObjectives(
    { catalog, isPro }: Pick<StudyData, 'catalog' | 'isPro'>,
    answers: readonly ExamAnswer[],
): ObjectiveScore[] {
    const getLostPoints = (score: Score): number => score.itemCount - score.points;
    return computeObjectiveScores(catalog, answers)
        .filter(({ objective, ratio }) => ratio < 1 && isObjectiveUnlocked(catalog, objective.id, isPro))
        .sort((left, right) => getLostPoints(right) - getLostPoints(left) || left.ratio - right.ratio)
        .slice(0, MAX_WEAK_OBJECTIVES);
}

/** A session's cards, shared equally among `objectives`: lowest recall first, and core cards first among equals. */
export function selectWeakCardIds(data: StudyData, objectives: readonly Objective[]): string[] {
    const cardsPerObjective = Math.floor(SESSION_CARD_COUNT / objectives.length);
    const getRecall = (card: CardSummary): number =>
        getRetrievabilityAt(data.progress.cardStates.get(card.id), data.time.now);
    return objectives.flatMap((objective) =>
        [...getActiveCards(data, { objectiveId: objective.id })]
            .sort((left, right) => getRecall(left) - getRecall(right) || Number(right.core) - Number(left.core))
            .slice(0, cardsPerObjective)
            .map((card) => card.id),
    );
}
