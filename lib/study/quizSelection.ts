import type { CardSummary, Objective } from '../content/types';
import { isObjectiveStarted, rankWeakestObjectives } from '../insights/mastery';
import { getRetrievabilityAt } from '../scheduling/scheduler';
import { groupBy } from '../util/collections';
import { getSeenCards, getUnseenCards } from './activeCards';
import { getDueCards } from './queue';
import type { StudyData, StudyScope } from './studyData';

export const QUIZ_LENGTHS = [10, 25, 50] as const;

export type QuizLength = (typeof QUIZ_LENGTHS)[number];

/** Keeps one large objective from filling a whole quiz. */
const CARDS_PER_ROUND = 5;

/** `value` comes from the address. Anything but an offered length gives the shortest quiz. */
export function parseQuizLength(value: string | undefined): QuizLength {
    return QUIZ_LENGTHS.find((length) => String(length) === value) ?? QUIZ_LENGTHS[0];
}

/** The first `maxCount` active cards of `scope`, in a quiz's order: due cards, then the weakest objectives. */
export function orderQuizCards(data: StudyData, scope: StudyScope, maxCount = Infinity): CardSummary[] {
    const dueCards = getDueCards(data, scope);
    const otherCards = dueCards.length < maxCount ? orderByWeakness(data, scope) : [];
    return [...dueCards, ...otherCards].slice(0, maxCount);
}

/** The cards that are not due. Those reviewed today come last, so that a second quiz does not repeat the first. */
function orderByWeakness(data: StudyData, scope: StudyScope): CardSummary[] {
    const { catalog, progress, time } = data;
    const candidates = [...getUpcomingCards(data, scope), ...getUnseenCards(data, scope)];
    const isReviewedToday = (card: CardSummary): boolean =>
        progress.cardStates.get(card.id)?.lastStudyDay === time.today;
    const preferredCards = candidates.filter((card) => !isReviewedToday(card));
    const objectives = rankWeakestObjectives(data);
    const startedObjectives = objectives.filter(({ id }) => isObjectiveStarted(catalog, progress, id));
    const unstartedObjectives = objectives.filter((objective) => !startedObjectives.includes(objective));
    return [
        ...orderRoundRobin(preferredCards, startedObjectives),
        ...orderRoundRobin(preferredCards, unstartedObjectives),
        ...orderRoundRobin(candidates.filter(isReviewedToday), startedObjectives),
    ];
}

/** Seen cards that are not due yet, lowest retrievability first. */
function getUpcomingCards(data: StudyData, scope: StudyScope): CardSummary[] {
    const { now } = data.time;
    return getSeenCards(data, scope)
        .filter(({ cardState }) => cardState.due > now)
        .map(({ card, cardState }) => ({ card, retrievability: getRetrievabilityAt(cardState, now) }))
        .sort((left, right) => left.retrievability - right.retrievability)
        .map(({ card }) => card);
}

/** Takes CARDS_PER_ROUND of `cards` from each of `objectives` in turn, until they have none left. */
function orderRoundRobin(cards: readonly CardSummary[], objectives: readonly Objective[]): CardSummary[] {
    const cardsByObjective = groupBy(cards, (card) => card.objectiveId);
    const groups = objectives.map((objective) => cardsByObjective.get(objective.id) ?? []);
    const orderedCards: CardSummary[] = [];
    for (let offset = 0; groups.some((group) => offset < group.length); offset += CARDS_PER_ROUND) {
        for (const group of groups) {
            orderedCards.push(...group.slice(offset, offset + CARDS_PER_ROUND));
        }
    }
    return orderedCards;
}
