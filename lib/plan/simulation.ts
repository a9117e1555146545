import { estimateFirstPassRate, estimateReviewDurations, type ReviewDurations } from '../insights/reviewDurations';
import { AGAIN, GOOD } from '../scheduling/grade';
import { getRetrievabilityAt, scheduleReview, type CardState } from '../scheduling/scheduler';
import { getSeenCards, getUnseenCards } from '../study/activeCards';
import { getNewCardAllowance } from '../study/queue';
import type { StudyData } from '../study/studyData';
import { hashString } from '../util/hash';
import { createSeededRandom, type RandomSource } from '../util/random';
import { getNoonTimestamp } from './examWindow';
import { rankForFinalReview } from './finalReview';
import { computeReadiness, type Readiness } from './readiness';
import { computeFinalReviewMs, getSpentTodayMs, spendBudget, type TimeBudget } from './timeBudget';

/** A way to study until the exam: the queue of `data.settings` every day, plus the final review of `budget`. */
export interface Scenario {
    data: StudyData;
    /** Study days before the exam, today included. */
    dayCount: number;
    /** Null for no final review. */
    budget: TimeBudget | null;
}

export interface SimulatedDay {
    /** For today, only the time still to come. */
    durationMs: number;
    /** The part of `durationMs` spent on final review. */
    finalReviewMs: number;
    newCardCount: number;
}

interface SimulatedCard {
    cardId: string;
    cardState: CardState;
    random: RandomSource;
}

/** Runs the user's own cards through the real scheduler, answering Good or Again by each card's chance of recall. */
export class StudySimulation {
    private readonly durations: ReviewDurations;
    private readonly firstPassRate: number;
    private readonly cardStates: Map<string, CardState>;
    private readonly seenCards: SimulatedCard[];
    private readonly unseenCardIds: string[];
    private dayOffset = 0;
    private spentMs = 0;

    constructor(private readonly scenario: Scenario) {
        const { data } = scenario;
        this.durations = estimateReviewDurations(data.progress);
        this.firstPassRate = estimateFirstPassRate(data.progress);
        this.cardStates = new Map(data.progress.cardStates);
        this.seenCards = getSeenCards(data).map(({ card, cardState }) => ({
            cardId: card.id,
            cardState,
            random: createCardRandom(card.id),
        }));
        this.unseenCardIds = getUnseenCards(data).map((card) => card.id);
    }

    /** Due cards, then new cards, then final review. */
    simulateNextDay(): SimulatedDay {
        const spentBeforeMs = this.spentMs;
        this.reviewDueCards();
        const newCardCount = this.introduceNewCards();
        const queueMs = this.spentMs - spentBeforeMs;
        this.runFinalReview(queueMs);
        this.dayOffset++;
        const durationMs = this.spentMs - spentBeforeMs;
        return { durationMs, finalReviewMs: durationMs - queueMs, newCardCount };
    }

    /** Readiness on the day after the last simulated one, before its session. */
    computeNextReadiness(): Readiness {
        const { data } = this.scenario;
        const progress = { ...data.progress, cardStates: this.cardStates };
        return computeReadiness({ ...data, progress }, this.getSessionTimestamp());
    }

    private reviewDueCards(): void {
        const timestamp = this.getSessionTimestamp();
        for (const card of this.seenCards) {
            if (card.cardState.state !== 'review' || card.cardState.due <= timestamp) {
                card.cardState = this.studyCard(card.cardId, card.cardState, card.random);
            }
        }
    }

    private introduceNewCards(): number {
        const { data } = this.scenario;
        const allowance = this.dayOffset === 0 ? getNewCardAllowance(data) : data.settings.newPerDay;
        const cardIds = this.unseenCardIds.splice(0, allowance);
        for (const cardId of cardIds) {
            const random = createCardRandom(cardId);
            this.seenCards.push({ cardId, cardState: this.studyCard(cardId, undefined, random), random });
        }
        return cardIds.length;
    }

    private runFinalReview(queueMs: number): void {
        const { data, dayCount, budget } = this.scenario;
        const spentTodayMs = queueMs + (this.dayOffset === 0 ? getSpentTodayMs(data) : 0);
        const plannedMs = budget
            ? computeFinalReviewMs(spendBudget(budget, this.spentMs), dayCount - this.dayOffset, spentTodayMs)
            : 0;
        if (plannedMs === 0) {
            return;
        }
        // A card is started only if there is time for it to lapse.
        const lastStartMs = this.spentMs + plannedMs - this.durations.acquisitionMs - this.durations.passMs;
        const today = data.time.today + this.dayOffset;
        for (const card of rankForFinalReview(this.seenCards, today, getNoonTimestamp(data.time, dayCount))) {
            if (this.spentMs > lastStartMs) {
                return;
            }
            card.cardState = this.studyCard(card.cardId, card.cardState, card.random);
        }
    }

    /** Answers a card, then each of its steps, until it is in the review state. */
    private studyCard(cardId: string, previous: CardState | undefined, random: RandomSource): CardState {
        const { desiredRetention } = this.scenario.data.settings;
        const { utcOffsetMinutes } = this.scenario.data.time;
        const reviewedAt = this.getSessionTimestamp();
        const isRecalled = random() < (previous ? getRetrievabilityAt(previous, reviewedAt) : this.firstPassRate);
        const grade = isRecalled ? GOOD : AGAIN;
        const next = scheduleReview(
            previous,
            { cardId, grade, reviewedAt, utcOffsetMinutes, desiredRetention },
            random,
        );
        this.spentMs += previous && isRecalled ? this.durations.passMs : this.durations.acquisitionMs;
        this.cardStates.set(cardId, next);
        return next.state === 'review' ? next : this.studyCard(cardId, next, random);
    }

    private getSessionTimestamp(): number {
        return getNoonTimestamp(this.scenario.data.time, this.dayOffset);
    }
}

/** Common random numbers: a card gets the same draws in every scenario, so scenarios differ by their settings. */
function createCardRandom(cardId: string): RandomSource {
    return createSeededRandom(hashString(cardId));
}
