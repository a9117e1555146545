import { groupBy } from '../util/collections';
import { memoizeByIdentity } from '../util/memoize';
import type { Bank, Card, CardSummary, Catalog, Domain, Objective } from './types';

const indexById = memoizeByIdentity(
    (items: readonly { id: string }[]) => new Map(items.map((item) => [item.id, item])),
);
const groupByObjective = memoizeByIdentity((catalog: Catalog) => groupBy(catalog.cards, (card) => card.objectiveId));

/** For ids from outside the bank, such as a route parameter or a journal entry. */
export function findById<Item extends { id: string }>(items: readonly Item[], id: string): Item | undefined {
    return indexById(items).get(id) as Item | undefined;
}

function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
    const item = findById(items, id);
    if (!item) {
        throw new Error(`No content item has id "${id}"`);
    }
    return item;
}

export function getCard(bank: Bank, cardId: string): Card {
    return getById(bank.cards, cardId);
}

export function getObjective(catalog: Catalog, objectiveId: string): Objective {
    return getById(catalog.objectives, objectiveId);
}

export function getObjectiveDomain(catalog: Catalog, objectiveId: string): Domain {
    return getById(catalog.domains, getObjective(catalog, objectiveId).domainId);
}

export function getDomainObjectives(catalog: Catalog, domainId: string): Objective[] {
    return catalog.objectives.filter((objective) => objective.domainId === domainId);
}

export function getObjectiveCards(catalog: Catalog, objectiveId: string): readonly CardSummary[] {
    return groupByObjective(catalog).get(objectiveId) ?? [];
}
