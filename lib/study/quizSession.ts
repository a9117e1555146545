import { getCard } from '../content/lookups';
import type { Bank, Card, Catalog } from '../content/types';
import { recordReview } from '../journal/actions';
import type { ReviewLog } from '../journal/entries';
import type { UserStore } from '../journal/userStore';
import { AGAIN, GOOD } from '../scheduling/grade';
import { createRange } from '../util/collections';
import { createObservable, type Observable } from '../util/observable';
import { shuffleItems, type RandomSource } from '../util/random';
import { isCardActive } from './activeCards';
import { orderQuizCards } from './quizSelection';
import { readStudyData, type StudyScope } from './studyData';

export interface QuizQuestion {
    card: Card;
    /** Indexes into `card.options`, in display order. */
    optionOrder: readonly number[];
    shownAt: number;
    /** An index into `card.options`. Null until the answer is saved. */
    selectedIndex: number | null;
}

export interface QuizAnswer {
    question: QuizQuestion;
    log: ReviewLog;
    /** True when this answer was the card's first review. */
    wasNew: boolean;
}

export interface QuizState {
    /** Null while the summary shows. */
    question: QuizQuestion | null;
    answers: readonly QuizAnswer[];
    /** In order. The question on screen is the first, until it is answered. */
    unansweredCardIds: readonly string[];
    /** True when the last answer was not saved. Nothing changed, so it can be given again. */
    hasSaveFailed: boolean;
}

export interface QuizSession extends Observable<QuizState> {
    /** Locks the answer once it is saved. `optionIndex` is an index into the card's options. */
    selectOption(optionIndex: number): Promise<void>;
    showNextQuestion(): void;
    showSummary(): void;
    /** Replaces cards that have been suspended or locked since the quiz began. */
    replaceInactiveCards(): void;
}

interface QuizOptions {
    store: UserStore;
    catalog: Catalog;
    bank: Bank;
    scope: StudyScope;
    length: number;
    random: RandomSource;
}

export function createQuizSession({ store, catalog, bank, scope, length, random }: QuizOptions): QuizSession {
    const initialCardIds = getCandidateIds(length);
    const session = createObservable<QuizState>({
        question: createFirstQuestion(initialCardIds),
        answers: [],
        unansweredCardIds: initialCardIds,
        hasSaveFailed: false,
    });
    let isSaving = false;

    function getCandidateIds(maxCount?: number): string[] {
        return orderQuizCards(readStudyData(store, catalog), scope, maxCount).map((card) => card.id);
    }

    function areCardsActive(cardIds: readonly string[]): boolean {
        const data = readStudyData(store, catalog);
        return cardIds.every((cardId) => isCardActive(data, cardId));
    }

    function createFirstQuestion(cardIds: readonly string[]): QuizQuestion | null {
        if (cardIds.length === 0) {
            return null;
        }
        const card = getCard(bank, cardIds[0]);
        const optionOrder = shuffleItems(createRange(card.options.length), random);
        return { card, optionOrder, shownAt: store.clock.now(), selectedIndex: null };
    }

    function showNextQuestion(): void {
        session.updateState({
            question: createFirstQuestion(session.getState().unansweredCardIds),
            hasSaveFailed: false,
        });
    }

    async function saveAnswer(question: QuizQuestion): Promise<QuizAnswer> {
        const { card, selectedIndex, shownAt } = question;
        const wasNew = !store.getProgress().cardStates.has(card.id);
        const log = await recordReview(store, {
            cardId: card.id,
            grade: selectedIndex === card.correctIndex ? GOOD : AGAIN,
            mode: 'quiz',
            durationMs: store.clock.now() - shownAt,
        });
        return { question, log, wasNew };
    }

    async function selectOption(optionIndex: number): Promise<void> {
        const { question, answers, unansweredCardIds } = session.getState();
        if (isSaving || !question || question.selectedIndex !== null) {
            return;
        }
        isSaving = true;
        try {
            const answer = await saveAnswer({ ...question, selectedIndex: optionIndex });
            const isSummaryShown = session.getState().question === null;
            session.updateState({
                question: isSummaryShown ? null : answer.question,
                answers: [...answers, answer],
                unansweredCardIds: unansweredCardIds.slice(1),
                hasSaveFailed: false,
            });
        } catch {
            session.updateState({ hasSaveFailed: true });
        }
        isSaving = false;
        replaceInactiveCards();
    }

    function refillUnansweredCards(): void {
        const { answers, unansweredCardIds } = session.getState();
        const candidateIds = getCandidateIds();
        const usedIds = new Set([...answers.map(({ log }) => log.cardId), ...unansweredCardIds]);
        const retainedIds = unansweredCardIds.filter((cardId) => candidateIds.includes(cardId));
        const unusedIds = candidateIds.filter((cardId) => !usedIds.has(cardId));
        session.updateState({ unansweredCardIds: [...retainedIds, ...unusedIds].slice(0, length - answers.length) });
    }

    function replaceInactiveCards(): void {
        // The question must not change during its save. `selectOption` calls this again afterwards.
        if (isSaving) {
            return;
        }
        const { question, unansweredCardIds } = session.getState();
        if (!areCardsActive(unansweredCardIds)) {
            refillUnansweredCards();
        }
        if (question && !areCardsActive([question.card.id])) {
            showNextQuestion();
        }
    }

    return {
        getState: session.getState,
        subscribe: session.subscribe,
        selectOption,
        showNextQuestion,
        showSummary: () => session.updateState({ question: null }),
        replaceInactiveCards,
    };
}
