import { updateRecord, type UserStore } from '../../lib/journal/userStore';
import { ENTITLEMENT_RECORD } from '../../lib/purchase/entitlement';

/** A small catalog: domain 1 is free, domain 2 is not. Card ids read "<objective>/<index>". */
export function createTestCatalog(cardsPerObjective = 5) {
    const objectives = ['1.1', '1.2', '2.1'].map((id) => ({ id, domainId: `${id[0]}.0`, title: `Objective ${id}` }));
    return {
        contentVersion: 1,
        exam: { name: 'Test', code: 'T-1', questionCount: 10, durationMinutes: 10 },
        domains: [
            { id: '1.0', title: 'Free', shortTitle: 'Free', order: 1, free: true, weight: 25 },
            { id: '2.0', title: 'Paid', shortTitle: 'Paid', order: 2, free: false, weight: 75 },
        ],
        objectives,
        cards: objectives.flatMap(({ id }) =>
            Array.from({ length: cardsPerObjective }, (_, index) => ({
                id: `${id}/${index}`,
                objectiveId: id,
                kind: 'concept',
                core: true,
            })),
        ),
    };
}

export function setEntitlement(store: UserStore, pro: boolean) {
    return updateRecord(store, ENTITLEMENT_RECORD, () => ({
        pro,
        verifiedAt: store.clock.now(),
        source: 'purchase' as const,
    }));
}
