import { getObjective } from '../content/lookups';
import type { Catalog, Domain } from '../content/types';
import { computeMastery } from '../insights/mastery';
import { isDomainUnlocked } from '../purchase/locks';
import type { StudyData } from '../study/studyData';
import { groupBy } from '../util/collections';
import { sumBy } from '../util/math';
import { memoizeByIdentity } from '../util/memoize';

export interface DomainRecall {
    domain: Domain;
    isLocked: boolean;
    /** The mean chance of recall over the domain's cards, with unseen and locked cards as 0. */
    recall: number;
}

/** An estimate of recall of the bank. It is neither a pass probability nor a score. */
export interface Readiness {
    /** The domains' recall, weighted as the exam is. */
    recall: number;
    domains: DomainRecall[];
}

const groupCardsByDomain = memoizeByIdentity((catalog: Catalog) =>
    groupBy(catalog.cards, (card) => getObjective(catalog, card.objectiveId).domainId),
);

export function computeReadiness({ catalog, progress, isPro }: StudyData, timestamp: number): Readiness {
    const domains = catalog.domains.map((domain) => {
        const isLocked = !isDomainUnlocked(domain, isPro);
        const cards = groupCardsByDomain(catalog).get(domain.id) ?? [];
        return { domain, isLocked, recall: isLocked ? 0 : (computeMastery(progress, cards, timestamp) ?? 0) };
    });
    const totalWeight = sumBy(catalog.domains, (domain) => domain.weight);
    return { recall: sumBy(domains, ({ domain, recall }) => domain.weight * recall) / totalWeight, domains };
}
