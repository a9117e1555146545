import { getObjectiveDomain } from '../content/lookups';
import type { CardSummary, Catalog, Domain } from '../content/types';
import { memoizeByIdentity } from '../util/memoize';

const getFreeCards = memoizeByIdentity((catalog: Catalog) =>
    catalog.cards.filter((card) => isObjectiveUnlocked(catalog, card.objectiveId, false)),
);

export function isDomainUnlocked(domain: Domain, isPro: boolean): boolean {
    return isPro || domain.free;
}

export function isObjectiveUnlocked(catalog: Catalog, objectiveId: string, isPro: boolean): boolean {
    return isDomainUnlocked(getObjectiveDomain(catalog, objectiveId), isPro);
}

export function getUnlockedCards(catalog: Catalog, isPro: boolean): readonly CardSummary[] {
    return isPro ? catalog.cards : getFreeCards(catalog);
}
