import { describe, expect, it, vi } from 'vitest';
import { createLocalPurchaseService } from '../../dev/localPurchaseService';
import { throwStorageFailure } from '../../test/support/memoryStorage';
import { createTestCatalog } from '../../test/support/testCatalog';
import { gradeCard, openTestStore } from '../../test/support/testStore';
import { GOOD } from '../scheduling/grade';
import { getDueCards } from '../study/queue';
import { readStudyData } from '../study/studyData';
import { createObservable } from '../util/observable';
import { DAY_MS } from '../util/time';
import { ENTITLEMENT_RECORD } from './entitlement';
import { buyUnlock, restoreUnlock, verifyEntitlement } from './unlock';

async function createFixture(initialState = {}) {
    const storeState = createObservable({ storeBehavior: 'succeed', isOwned: false, ...initialState });
    return { ...(await openTestStore()), storeState, purchases: createLocalPurchaseService(storeState) };
}

describe('buyUnlock', () => {
    it('saves the entitlement', async () => {
        const { store, storage, clock, purchases } = await createFixture();
        expect(await buyUnlock(store, purchases)).toEqual({ status: 'unlocked' });
        const reopened = await openTestStore({ storage });
        const expected = { pro: true, source: 'purchase', verifiedAt: clock.now() };
        expect(reopened.store.getRecord(ENTITLEMENT_RECORD)).toEqual(expected);
    });

    it.each([
        ['cancel', { status: 'cancelled' }],
        ['refuse', { status: 'store-error', reason: 'Your payment method was declined.' }],
        ['offline', { status: 'store-error', reason: 'The store cannot be reached.' }],
    ])('changes nothing when the store behavior is "%s"', async (storeBehavior, expected) => {
        const { store, purchases } = await createFixture({ storeBehavior });
        expect(await buyUnlock(store, purchases)).toEqual(expected);
        expect(store.getRecord(ENTITLEMENT_RECORD)).toBeNull();
    });

    it('reports a paid purchase that was not saved', async () => {
        const { store, storage, purchases } = await createFixture();
        storage.beforeWrite = throwStorageFailure;
        expect(await buyUnlock(store, purchases)).toEqual({ status: 'save-failed' });
    });
});

describe('restoreUnlock', () => {
    it('unlocks when the store account owns the unlock', async () => {
        const { store, purchases } = await createFixture({ isOwned: true });
        expect(await restoreUnlock(store, purchases)).toEqual({ status: 'unlocked' });
        expect(store.getRecord(ENTITLEMENT_RECORD)).toMatchObject({ pro: true, source: 'restore' });
    });

    it('stays locked when the store account owns nothing', async () => {
        const { store, purchases } = await createFixture();
        expect(await restoreUnlock(store, purchases)).toEqual({ status: 'not-owned' });
        expect(store.getRecord(ENTITLEMENT_RECORD).pro).toBe(false);
    });

    it('keeps the cached entitlement when the store is unreachable', async () => {
        const { store, purchases, storeState } = await createFixture();
        await buyUnlock(store, purchases);
        storeState.updateState({ storeBehavior: 'offline' });
        expect(await restoreUnlock(store, purchases)).toMatchObject({ status: 'store-error' });
        expect(store.getRecord(ENTITLEMENT_RECORD).pro).toBe(true);
    });
});

describe('verifyEntitlement', () => {
    it('does not contact the store for a free user', async () => {
        const { store, purchases } = await createFixture({ isOwned: true });
        const isOwned = vi.fn(purchases.isOwned);
        expect(await verifyEntitlement(store, { ...purchases, isOwned })).toBe('unchanged');
        expect(isOwned).not.toHaveBeenCalled();
    });

    it('updates verifiedAt while the unlock is owned', async () => {
        const { store, clock, purchases } = await createFixture();
        await buyUnlock(store, purchases);
        clock.advanceBy(DAY_MS);
        expect(await verifyEntitlement(store, purchases)).toBe('unchanged');
        expect(store.getRecord(ENTITLEMENT_RECORD)).toEqual({ pro: true, source: 'purchase', verifiedAt: clock.now() });
    });

    it('keeps the cached entitlement when the store is unreachable', async () => {
        const { store, purchases, storeState } = await createFixture();
        await buyUnlock(store, purchases);
        storeState.updateState({ storeBehavior: 'offline', isOwned: false });
        expect(await verifyEntitlement(store, purchases)).toBe('unchanged');
        expect(store.getRecord(ENTITLEMENT_RECORD).pro).toBe(true);
    });

    it('hides paid cards after a refund and keeps their progress', async () => {
        const { store, clock, purchases, storeState } = await createFixture();
        const getDueCardIds = () => getDueCards(readStudyData(store, createTestCatalog())).map((card) => card.id);
        await buyUnlock(store, purchases);
        await gradeCard(store, '2.1/0', GOOD);
        clock.advanceBy(DAY_MS);

        storeState.updateState({ isOwned: false });
        expect(await verifyEntitlement(store, purchases)).toBe('revoked');
        expect(getDueCardIds()).toEqual([]);

        await buyUnlock(store, purchases);
        expect(getDueCardIds()).toEqual(['2.1/0']);
    });

    it('ignores an answer that a later purchase has superseded', async () => {
        const { store, purchases } = await createFixture();
        await buyUnlock(store, purchases);
        const isOwned = () => buyUnlock(store, purchases).then(() => false);
        expect(await verifyEntitlement(store, { ...purchases, isOwned })).toBe('unchanged');
        expect(store.getRecord(ENTITLEMENT_RECORD).pro).toBe(true);
    });
});
