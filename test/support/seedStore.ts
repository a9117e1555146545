import { generateSampleHistory } from '../../dev/sampleHistory';
import { getUnlockedCards } from '../../lib/purchase/locks';
import { getStudyTime } from '../../lib/scheduling/studyDay';
import { updateSettings } from '../../lib/settings/settings';
import { bank } from './builtContent';
import { setEntitlement } from './testCatalog';
import { createTestClock, TEST_START_TIME } from './testClock';
import { flushWrites, openTestStore } from './testStore';

/**
 * The stored values of an onboarded user at `now`, with `reviewCount` sample reviews.
 * `prepare({ store, clock })` adds anything else through the real store.
 */
export async function createSeededValues({
    now = TEST_START_TIME,
    settings = {},
    pro = false,
    reviewCount = 0,
    seed = 1,
    prepare = async (_context: Awaited<ReturnType<typeof openTestStore>>) => {},
} = {}) {
    const { store, storage, clock } = await openTestStore({ clock: createTestClock(now) });
    await updateSettings(store, { onboarded: true, ...settings });
    if (pro) {
        await setEntitlement(store, true);
    }
    const logs = generateSampleHistory({
        cards: getUnlockedCards(bank, pro),
        reviewCount,
        time: getStudyTime(clock),
        seed,
    });
    await store.runWrite((writer) => writer.appendEntries(logs));
    await prepare({ store, storage, clock });
    await flushWrites(store);
    return storage.values;
}
