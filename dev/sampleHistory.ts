import type { CardSummary } from '../lib/content/types';
import type { ReviewLog } from '../lib/journal/entries';
import { AGAIN, EASY, GOOD, HARD, type Grade } from '../lib/scheduling/grade';
import { countElapsedDays, getRetrievabilityAt, scheduleReview, type CardState } from '../lib/scheduling/scheduler';
import { getStudyDayStart, type StudyTime } from '../lib/scheduling/studyDay';
import { clamp } from '../lib/util/math';
import { createSeededRandom, shuffleItems, type RandomSource } from '../lib/util/random';
import { HOUR_MS, SECOND_MS } from '../lib/util/time';
import { createSeededUuid } from './seededUuid';

const NEW_CARDS_PER_DAY = 20;
const FIRST_PASS_RATE = 0.6;
const DESIRED_RETENTION = 0.9;

interface SampleHistoryOptions {
    cards: readonly CardSummary[];
    reviewCount: number;
    /** The history ends on the study day before this time. */
    time: StudyTime;
    seed: number;
}

/** The logs of a simulated learner who each day clears due cards, starts new ones, then takes quizzes. */
export function generateSampleHistory({ cards, reviewCount, time, seed }: SampleHistoryOptions): ReviewLog[] {
    const random = createSeededRandom(seed);
    const deviceId = createSeededUuid(random);
    const { today, utcOffsetMinutes } = time;
    const reviewsPerDay = Math.min(clamp(Math.round(reviewCount / 70), 40, 300), cards.length);
    const cardStates = new Map<string, CardState>();
    const logs: ReviewLog[] = [];

    for (let daysLeft = Math.ceil(reviewCount / reviewsPerDay); daysLeft > 0; daysLeft--) {
        const meanCount = (reviewCount - logs.length) / daysLeft;
        const dailyCount = daysLeft === 1 ? meanCount : Math.round(meanCount * (0.7 + 0.6 * random()));
        let reviewedAt = getStudyDayStart(today - daysLeft, utcOffsetMinutes) + 14 * HOUR_MS;
        const queue = orderCards(cards, cardStates, reviewedAt, random);
        for (let index = 0; index < dailyCount; index++) {
            const cardId = queue[index % queue.length].id;
            const previous = cardStates.get(cardId);
            const grade = drawGrade(previous ? getRetrievabilityAt(previous, reviewedAt) : FIRST_PASS_RATE, random);
            const durationMs = Math.round((previous && grade !== AGAIN ? 8 : 20) * (0.5 + random()) * SECOND_MS);
            reviewedAt += durationMs;
            const next = scheduleReview(previous, {
                cardId,
                grade,
                reviewedAt,
                utcOffsetMinutes,
                desiredRetention: DESIRED_RETENTION,
            });
            cardStates.set(cardId, next);
            logs.push({
                kind: 'review',
                id: createSeededUuid(random),
                addedAt: reviewedAt,
                syncStatus: 'pending',
                cardId,
                mode: previous && previous.due > reviewedAt ? 'quiz' : 'flash',
                grade,
                reviewedAt,
                elapsedDays: countElapsedDays(previous, next.lastStudyDay),
                scheduledDays: next.scheduledDays,
                deviceId,
                desiredRetention: DESIRED_RETENTION,
                utcOffsetMinutes,
                durationMs,
            });
        }
    }
    return logs;
}

function orderCards(
    cards: readonly CardSummary[],
    cardStates: ReadonlyMap<string, CardState>,
    timestamp: number,
    random: RandomSource,
): CardSummary[] {
    const dueCards = cards.filter((card) => (cardStates.get(card.id)?.due ?? Infinity) <= timestamp);
    const newCards = cards.filter((card) => !cardStates.has(card.id)).slice(0, NEW_CARDS_PER_DAY);
    const seenCards = cards.filter((card) => cardStates.has(card.id));
    return [...dueCards, ...newCards, ...newCards, ...shuffleItems(seenCards, random)];
}

function drawGrade(recallChance: number, random: RandomSource): Grade {
    if (random() > recallChance) {
        return AGAIN;
    }
    const ease = random();
    if (ease < 0.15) {
        return HARD;
    }
    return ease < 0.9 ? GOOD : EASY;
}
