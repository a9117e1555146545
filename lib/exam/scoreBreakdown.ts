import { findById } from '../content/lookups';
import type { Catalog, Domain, Objective } from '../content/types';
import { formatCount } from '../format/numbers';
import { groupBy } from '../util/collections';
import { sumBy } from '../util/math';
import type { ExamAnswer } from './answers';

/** Every item is worth one point. */
export interface Score {
    points: number;
    itemCount: number;
    /** From 0 to 1. */
    ratio: number;
}

export interface DomainScore extends Score {
    domain: Domain;
}

export interface ObjectiveScore extends Score {
    objective: Objective;
}

/** `answers` must not be empty. */
export function computeScore(answers: readonly ExamAnswer[]): Score {
    const points = sumBy(answers, (answer) => answer.credit);
    return { points, itemCount: answers.length, ratio: points / answers.length };
}

/** The catalog's domains that `answers` cover, in syllabus order. */
export function computeDomainScores(catalog: Catalog, answers: readonly ExamAnswer[]): DomainScore[] {
    const answersByDomain = groupBy(answers, (answer) => findById(catalog.objectives, answer.objectiveId)?.domainId);
    return catalog.domains.flatMap((domain) => {
        const domainAnswers = answersByDomain.get(domain.id);
        return domainAnswers ? [{ domain, ...computeScore(domainAnswers) }] : [];
    });
}

/** The catalog's objectives that `answers` cover, in syllabus order. */
export function computeObjectiveScores(catalog: Catalog, answers: readonly ExamAnswer[]): ObjectiveScore[] {
    const answersByObjective = groupBy(answers, (answer) => answer.objectiveId);
    return catalog.objectives.flatMap((objective) => {
        const objectiveAnswers = answersByObjective.get(objective.id);
        return objectiveAnswers ? [{ objective, ...computeScore(objectiveAnswers) }] : [];
    });
}

/** Returns "7 of 9 points" or "7.5 of 9 points". */
export function formatPoints({ points, itemCount }: Score): string {
    return `${Number(points.toFixed(1))} of ${formatCount(itemCount, 'point')}`;
}
