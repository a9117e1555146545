import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestCatalog, setEntitlement } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { setCardStarred, setCardSuspended } from '../journal/actions';
import { GRADES } from '../scheduling/grade';
import { getActiveCards, getSeenCards, getUnseenCards, isCardActive } from './activeCards';
import { readStudyData } from './studyData';

const catalog = createTestCatalog(2);
const cardIdArbitrary = fc.constantFrom(...catalog.cards.map((card) => card.id));
const actionsArbitrary = fc.array(
    fc.oneof(
        fc.tuple(fc.constant(gradeCard), cardIdArbitrary, fc.constantFrom(...GRADES)),
        fc.tuple(fc.constantFrom(setCardSuspended, setCardStarred), cardIdArbitrary, fc.boolean()),
        fc.tuple(fc.constant(setEntitlement), fc.boolean()),
    ),
);

function assertAfterEachAction(checkData) {
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
        const { store } = await openTestStore();
        for (const [runAction, ...actionArguments] of actions) {
            await runAction(store, ...actionArguments);
            checkData(readStudyData(store, catalog));
        }
    });
    return fc.assert(property);
}

test('cached cards equal those computed from a copy of the data', async () => {
    await assertAfterEachAction((data) => {
        for (const getCards of [getActiveCards, getSeenCards, getUnseenCards]) {
            expect(getCards(data)).toEqual(getCards(structuredClone(data)));
        }
    });
});

test('isCardActive agrees with getActiveCards', async () => {
    await assertAfterEachAction((data) => {
        expect(catalog.cards.filter((card) => isCardActive(data, card.id))).toEqual(getActiveCards(data));
    });
});

test('a card that the catalog lacks is not active', async () => {
    const { store } = await openTestStore();
    expect(isCardActive(readStudyData(store, catalog), 'removed')).toBe(false);
});
