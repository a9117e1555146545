import { randomUUID } from 'node:crypto';
import { recordReview } from '../../lib/journal/actions';
import { openUserStore, type UserStore } from '../../lib/journal/userStore';
import type { Grade } from '../../lib/scheduling/grade';
import { createMemoryStorage } from './memoryStorage';
import { createTestClock } from './testClock';

export async function openTestStore({ storage = createMemoryStorage(), clock = createTestClock() } = {}) {
    const store = await openUserStore({ storage, clock, createId: randomUUID });
    return { store, storage, clock };
}

/** Resolves when every queued write, the snapshot included, has finished. */
export async function flushWrites(store: UserStore) {
    await store.runWrite(async () => {});
}

export function gradeCard(store: UserStore, cardId: string, grade: Grade) {
    return recordReview(store, { cardId, grade, mode: 'flash', durationMs: 5000 });
}
