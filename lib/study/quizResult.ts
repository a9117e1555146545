import type { Catalog, Objective } from '../content/types';
import { isObjectiveUnlocked } from '../purchase/locks';
import { AGAIN } from '../scheduling/grade';
import { sumBy } from '../util/math';
import type { QuizAnswer, QuizQuestion } from './quizSession';

export interface QuizResult {
    correctCount: number;
    newCardCount: number;
    durationMs: number;
    /** Most misses first. */
    missedObjectives: { objective: Objective; missedCount: number }[];
    /** Without cards that have been locked since they were answered. */
    missedQuestions: QuizQuestion[];
}

export function computeQuizResult(answers: readonly QuizAnswer[], catalog: Catalog, isPro: boolean): QuizResult {
    const misses = answers.filter(({ log }) => log.grade === AGAIN).map(({ question }) => question);
    return {
        correctCount: answers.length - misses.length,
        newCardCount: answers.filter(({ wasNew }) => wasNew).length,
        durationMs: sumBy(answers, ({ log }) => log.durationMs),
        missedObjectives: catalog.objectives
            .map((objective) => ({
                objective,
                missedCount: misses.filter(({ card }) => card.objectiveId === objective.id).length,
            }))
            .filter(({ missedCount }) => missedCount > 0)
            .sort((left, right) => right.missedCount - left.missedCount),
        missedQuestions: misses.filter(({ card }) => isObjectiveUnlocked(catalog, card.objectiveId, isPro)),
    };
}
