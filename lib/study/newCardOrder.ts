import { getDomainObjectives, getObjectiveCards } from '../content/lookups';
import type { CardKind, CardSummary, Catalog, Objective } from '../content/types';
import { memoizeByIdentity } from '../util/memoize';

const KIND_ORDER: Record<CardKind, number> = { concept: 0, scenario: 1, acronym: 2 };

interface WeightedSequence {
    cards: readonly CardSummary[];
    weight: number;
}

/** Core cards in syllabus order, then the rest, rotating through the objectives by exam weight. */
export const getNewCardOrder = memoizeByIdentity((catalog: Catalog): readonly CardSummary[] => {
    const coreCards = catalog.objectives.flatMap((objective) => selectCards(catalog, objective, true));
    const remainingByDomain = catalog.domains.map((domain) => {
        const sequences = getDomainObjectives(catalog, domain.id)
            .map((objective) => selectCards(catalog, objective, false))
            .map((cards) => ({ cards, weight: cards.length }));
        return { cards: interleaveByWeight(sequences), weight: domain.weight };
    });
    return [...coreCards, ...interleaveByWeight(remainingByDomain)];
});

function selectCards(catalog: Catalog, objective: Objective, isCore: boolean): CardSummary[] {
    return getObjectiveCards(catalog, objective.id)
        .filter((card) => card.core === isCore)
        .sort((left, right) => KIND_ORDER[left.kind] - KIND_ORDER[right.kind]);
}

/** Merges the sequences so that each contributes in proportion to its weight. */
function interleaveByWeight(sequences: readonly WeightedSequence[]): CardSummary[] {
    return sequences
        .flatMap(({ cards, weight }) => cards.map((card, index) => ({ card, position: (index + 0.5) / weight })))
        .sort((left, right) => left.position - right.position)
        .map(({ card }) => card);
}
