import { hasFrequentLapses } from '../cardHistory/lapses';
import { getDomainObjectives } from '../content/lookups';
import type { CardSummary } from '../content/types';
import { isCardStarred, isCardSuspended, type Progress } from '../journal/progress';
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
    { catalog, progress, isPro }: FilterData,
): FilteredCards<Item> {
    const objectives = filters.domainId === null ? catalog.objectives : getDomainObjectives(catalog, filters.domainId);
    const objectiveIds = new Set(objectives.map((objective) => objective.id));
    const unlockedObjectiveIds = new Set([...objectiveIds].filter((id) => isObjectiveUnlocked(catalog, id, isPro)));
    const matches = candidates.filter(
        (card) => objectiveIds.has(card.objectiveId) && matchesProgressFilters(card.id, filters, progress),
    );
    const cards = matches.filter((card) => unlockedObjectiveIds.has(card.objectiveId));
    return {
        cards,
        activeCardIds: cards.map((card) => card.id).filter((cardId) => !isCardSuspended(progress, cardId)),
        lockedCount: matches.length - cards.length,
    };
}

function matchesProgressFilters(cardId: string, filters: CardFilters, progress: Progress): boolean {
    return (
        (filters.stateName === null || getStateName(progress.cardStates.get(cardId)) === filters.stateName) &&
        (!filters.starred || isCardStarred(progress, cardId)) &&
        (!filters.suspended || isCardSuspended(progress, cardId)) &&
        (!filters.frequentLapses || hasFrequentLapses(progress.cardStates.get(cardId)))
    );
}
