import type { Page } from '@playwright/test';
import { DATABASE_NAME, OBJECT_STORE_NAME } from '../platform/browser/storage';

const NAMES = { databaseName: DATABASE_NAME, storeName: OBJECT_STORE_NAME };

/** A file of every web export. Opening it reaches the app's origin without running the app. */
export const INERT_PAGE_PATH = '/metadata.json';

/** Replaces the app's IndexedDB values. The page must be on the app's origin, with the app closed. */
export async function writeBrowserStorage(page: Page, values: ReadonlyMap<string, string>): Promise<void> {
    await page.evaluate(
        async ({ databaseName, storeName, entries }) => {
            const request = indexedDB.open(databaseName);
            request.onupgradeneeded = () => request.result.createObjectStore(storeName);
            await new Promise((resolve) => (request.onsuccess = resolve));
            const objectStore = request.result.transaction(storeName, 'readwrite').objectStore(storeName);
            objectStore.clear();
            entries.forEach(([key, value]) => objectStore.put(value, key));
            await new Promise((resolve) => (objectStore.transaction.oncomplete = resolve));
            request.result.close();
        },
        { ...NAMES, entries: [...values] },
    );
}

export async function readBrowserStorage(page: Page): Promise<Map<string, string>> {
    const entries = await page.evaluate(async ({ databaseName, storeName }) => {
        const request = indexedDB.open(databaseName);
        await new Promise((resolve) => (request.onsuccess = resolve));
        const objectStore = request.result.transaction(storeName).objectStore(storeName);
        const [keys, values] = [objectStore.getAllKeys(), objectStore.getAll()];
        await new Promise((resolve) => (objectStore.transaction.oncomplete = resolve));
        request.result.close();
        return keys.result.map((key, index) => [String(key), String(values.result[index])] as const);
    }, NAMES);
    return new Map(entries);
}
