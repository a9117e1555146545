import 'fake-indexeddb/auto';
import { GOOD } from '../../lib/scheduling/grade';
import { removeKeysWithPrefix } from '../../lib/storage/keyValueStore';
import { createBrowserStorage } from '../../platform/browser/storage';
import { nativeStorage } from '../../platform/native/storage';
import { gradeCard, openTestStore } from '../support/testStore';

describe.each([
    ['AsyncStorage', nativeStorage],
    ['IndexedDB', createBrowserStorage()],
])('the %s adapter', (_name, storage) => {
    beforeEach(() => removeKeysWithPrefix(storage, ''));

    test('returns null for a missing key', async () => {
        expect(await storage.getItem('missing')).toBeNull();
    });

    test('returns the last value written', async () => {
        await storage.setItem('key', 'first');
        await storage.setItem('key', 'second \u{1f511}\n"quoted"');
        expect(await storage.getItem('key')).toBe('second \u{1f511}\n"quoted"');
    });

    test('lists the keys that have not been removed', async () => {
        await storage.setItem('retained', 'value');
        await storage.setItem('removed', 'value');
        await storage.removeItem('removed');
        expect([...(await storage.getAllKeys())]).toEqual(['retained']);
    });

    test('holds a journal across a restart', async () => {
        const log = await gradeCard((await openTestStore({ storage })).store, 'card', GOOD);
        expect(await (await openTestStore({ storage })).store.readEntries()).toEqual([log]);
    });
});
