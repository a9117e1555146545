import { hasFrequentLapses } from '../cardHistory/lapses';
import { getObjective } from '../content/lookups';
import type { CardSummary } from '../content/types';
import { isCardStarred, isCardSuspended } from '../journal/progress';
import { isObjectiveUnlocked } from '../purchase/locks';
import { getStateName, type CardStateName } from '../scheduling/scheduler';
import type { StudyData } from '../study/studyData';

/** A card must pass every filter that is set. */
export interface CardFilters {
    domainId: string | null;
    stateName: CardStateName | null;
    starred: boolean;
    suspended: boolean;
    frequentLapses: boolean;
}

export interface FilteredCards<Item> {
    /** Unlocked cards only, in their given order. */
    cards: Item[];
    /** The ids of the `cards` that a session can use: those that are not suspended. */
    activeCardIds: string[];
    lockedCount: number;
}

type FilterData = Pick<StudyData, 'catalog' | 'progress' | 'isPro'>;

export const NO_FILTERS: CardFilters = {
    domainId: null,
    stateName: null,
    starred: false,
    suspended: false,
    frequentLapses: false,
};

export function hasActiveFilter(filters: CardFilters): boolean {
    return Object.values(filters).some(Boolean);
}

export function filterCards<Item extends CardSummary>(
    candidates: readonly Item[],
    filters: CardFilters,
    data: FilterData,
): FilteredCards<Item> {
    const matches = candidates.filter((card) => matchesFilters(card, filters, data));
    const cards = matches.filter((card) => isObjectiveUnlocked(data.catalog, card.objectiveId, data.isPro));
    return {
        cards,
        activeCardIds: cards.map((card) => card.id).filter((cardId) => !isCardSuspended(data.progress, cardId)),
        lockedCount: matches.length - cards.length,
    };
}

function matchesFilters(card: CardSummary, filters: CardFilters, { catalog, progress }: FilterData): boolean {
    const cardState = progress.cardStates.get(card.id);
    return (
        (filters.domainId === null || getObjective(catalog, card.objectiveId).domainId === filters.domainId) &&
        (filters.stateName === null || getStateName(cardState) === filters.stateName) &&
        (!filters.starred || isCardStarred(progress, card.id)) &&
        (!filters.suspended || isCardSuspended(progress, card.id)) &&
        (!filters.frequentLapses || hasFrequentLapses(cardState))
    );
}
