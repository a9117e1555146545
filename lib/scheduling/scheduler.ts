import { hashString } from '../util/hash';
import { clamp } from '../util/math';
import { createSeededRandom, type RandomSource } from '../util/random';
import { DAY_MS, MINUTE_MS } from '../util/time';
import { computeIntervalDays, computeRetrievability, nextMemory, type Memory } from './fsrs';
import { AGAIN, GOOD, HARD, type Grade } from './grade';
import { getStudyDay, getStudyDayStart, type StudyDay } from './studyDay';

/** A card that has never been reviewed is `new` and has no CardState. */
export type CardStateName = 'new' | CardState['state'];

export interface CardState extends Memory {
    state: 'learning' | 'review' | 'relearning';
    /** Index of the current learning step; 0 in the other states. */
    stepIndex: number;
    due: number;
    /** The interval in the review state; 0 during a step. */
    scheduledDays: number;
    lastReview: number;
    lastStudyDay: StudyDay;
    lastGrade: Grade;
    reps: number;
    lapses: number;
}

export interface ReviewInput {
    cardId: string;
    grade: Grade;
    reviewedAt: number;
    utcOffsetMinutes: number;
    desiredRetention: number;
}

interface Step {
    state: 'learning' | 'relearning';
    stepIndex: number;
    minutes: number;
}

/** The step that each grade leads to. A grade with no step leads to the review state. */
type StepsByGrade = Partial<Record<Grade, Step>>;

const LEARNING_STEPS: StepsByGrade[] = [
    {
        [AGAIN]: { state: 'learning', stepIndex: 0, minutes: 1 },
        [HARD]: { state: 'learning', stepIndex: 0, minutes: 6 },
        [GOOD]: { state: 'learning', stepIndex: 1, minutes: 10 },
    },
    {
        [AGAIN]: { state: 'learning', stepIndex: 0, minutes: 1 },
        [HARD]: { state: 'learning', stepIndex: 1, minutes: 10 },
    },
];

const STEPS_BY_STATE: Record<CardStateName, StepsByGrade[]> = {
    new: LEARNING_STEPS,
    learning: LEARNING_STEPS,
    review: [{ [AGAIN]: { state: 'relearning', stepIndex: 0, minutes: 10 } }],
    relearning: [
        {
            [AGAIN]: { state: 'relearning', stepIndex: 0, minutes: 10 },
            [HARD]: { state: 'relearning', stepIndex: 0, minutes: 15 },
        },
    ],
};

const MAX_INTERVAL_DAYS = 365;
const MIN_FUZZED_INTERVAL_DAYS = 3;
const FUZZ_RATIO = 0.05;

/**
 * The one scheduling step that the button preview, the tap, replay and the planner share.
 * Without `random`, fuzz is seeded from the card id and its reps, so all four agree.
 */
export function scheduleReview(previous: CardState | undefined, review: ReviewInput, random?: RandomSource): CardState {
    const { grade, reviewedAt, utcOffsetMinutes } = review;
    const studyDay = getStudyDay(reviewedAt, utcOffsetMinutes);
    const { stability, difficulty } = nextMemory(previous ?? null, countElapsedDays(previous, studyDay), grade);
    const reps = previous?.reps ?? 0;
    const step = STEPS_BY_STATE[getStateName(previous)][previous?.stepIndex ?? 0][grade];
    const scheduledDays = step
        ? 0
        : computeScheduledDays(stability, review.desiredRetention, random ?? createFuzzSource(review.cardId, reps));
    const isLapse = previous?.state === 'review' && grade === AGAIN;
    return {
        state: step?.state ?? 'review',
        stepIndex: step?.stepIndex ?? 0,
        stability,
        difficulty,
        due: step
            ? reviewedAt + step.minutes * MINUTE_MS
            : getStudyDayStart(studyDay + scheduledDays, utcOffsetMinutes),
        scheduledDays,
        lastReview: reviewedAt,
        lastStudyDay: studyDay,
        lastGrade: grade,
        reps: reps + 1,
        lapses: (previous?.lapses ?? 0) + (isLapse ? 1 : 0),
    };
}

export function getStateName(cardState: CardState | undefined): CardStateName {
    return cardState?.state ?? 'new';
}

/** Never negative: after a flight west, a later review can fall on an earlier study day. */
export function countElapsedDays(previous: CardState | undefined, studyDay: StudyDay): number {
    return previous ? Math.max(0, studyDay - previous.lastStudyDay) : 0;
}

/** The chance of recall at `timestamp`, with time in fractional days. It is 0 for a new card. */
export function getRetrievabilityAt(cardState: CardState | undefined, timestamp: number): number {
    return cardState ? computeRetrievability(cardState.stability, (timestamp - cardState.lastReview) / DAY_MS) : 0;
}

/** Monotonic in `stability` for a given draw, which keeps Hard <= Good <= Easy. */
function computeScheduledDays(stability: number, desiredRetention: number, random: RandomSource): number {
    const intervalDays = computeIntervalDays(stability, desiredRetention);
    const fuzzFactor = intervalDays >= MIN_FUZZED_INTERVAL_DAYS ? 1 + FUZZ_RATIO * (2 * random() - 1) : 1;
    return clamp(Math.round(intervalDays * fuzzFactor), 1, MAX_INTERVAL_DAYS);
}

function createFuzzSource(cardId: string, reps: number): RandomSource {
    return createSeededRandom(hashString(cardId) + reps);
}
