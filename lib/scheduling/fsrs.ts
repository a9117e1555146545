import { clamp } from '../util/math';
import { AGAIN, EASY, HARD, type Grade } from './grade';

export interface Memory {
    /** Days until the chance of recall falls to 90%. */
    stability: number;
    /** From 1 to 10. */
    difficulty: number;
}

/** The published FSRS-6 defaults. The forgetting curve has a fixed decay of 1, so w20 is unused. */
const W = [
    0.212, 1.2931, 2.3065, 8.2956, 6.4133, 0.8334, 3.0194, 0.001, 1.8722, 0.1666, 0.796, 1.4835, 0.0614, 0.2629, 1.6483,
    0.6014, 1.8729, 0.5425, 0.0912, 0.0658,
] as const;

const MIN_STABILITY = 0.001;
const MAX_STABILITY = 36_500;

export function computeRetrievability(stability: number, elapsedDays: number): number {
    return 1 / (1 + Math.max(0, elapsedDays) / (9 * stability));
}

/** Unrounded days until retrievability falls to `desiredRetention`. */
export function computeIntervalDays(stability: number, desiredRetention: number): number {
    return 9 * stability * (1 / desiredRetention - 1);
}

/** The memory after one review. `previous` is null for a first review; `elapsedDays` counts whole study days. */
export function nextMemory(previous: Memory | null, elapsedDays: number, grade: Grade): Memory {
    const stability = previous ? computeNextStability(previous, elapsedDays, grade) : W[grade - 1];
    const difficulty = previous ? computeNextDifficulty(previous.difficulty, grade) : computeInitialDifficulty(grade);
    return {
        stability: roundToEightDecimals(clamp(stability, MIN_STABILITY, MAX_STABILITY)),
        difficulty: roundToEightDecimals(clamp(difficulty, 1, 10)),
    };
}

function computeInitialDifficulty(grade: Grade): number {
    return W[4] - Math.exp(W[5] * (grade - 1)) + 1;
}

function computeNextDifficulty(difficulty: number, grade: Grade): number {
    const adjusted = difficulty - (W[6] * (grade - 3) * (10 - difficulty)) / 9;
    return W[7] * computeInitialDifficulty(EASY) + (1 - W[7]) * adjusted;
}

function computeNextStability(memory: Memory, elapsedDays: number, grade: Grade): number {
    if (elapsedDays === 0) {
        return computeSameDayStability(memory.stability, grade);
    }
    const retrievability = computeRetrievability(memory.stability, elapsedDays);
    return grade === AGAIN
        ? computeLapseStability(memory, retrievability)
        : computeRecallStability(memory, retrievability, grade);
}

function computeSameDayStability(stability: number, grade: Grade): number {
    const multiplier = Math.exp(W[17] * (grade - 3 + W[18])) * stability ** -W[19];
    return stability * (grade === AGAIN ? multiplier : Math.max(multiplier, 1));
}

function computeRecallStability({ stability, difficulty }: Memory, retrievability: number, grade: Grade): number {
    const hardPenalty = grade === HARD ? W[15] : 1;
    const easyBonus = grade === EASY ? W[16] : 1;
    const growth =
        Math.exp(W[8]) * (11 - difficulty) * stability ** -W[9] * (Math.exp(W[10] * (1 - retrievability)) - 1);
    return stability * (1 + growth * hardPenalty * easyBonus);
}

function computeLapseStability({ stability, difficulty }: Memory, retrievability: number): number {
    const longTerm =
        W[11] * difficulty ** -W[12] * ((stability + 1) ** W[13] - 1) * Math.exp(W[14] * (1 - retrievability));
    return Math.min(longTerm, stability / Math.exp(W[17] * W[18]));
}

/** Engines differ in the last digits of `exp` and `pow`; rounding makes every device replay to the same state. */
function roundToEightDecimals(value: number): number {
    return Math.round(value * 1e8) / 1e8;
}
