/** Makes every IndexedDB write throw, as on a full device, until `clearStorageFault`. */
export async function failStorageWrites(page) {
    await page.evaluate(failObjectStoreMethod, 'put');
}

/** Makes the app's IndexedDB reads throw from the next page load until `clearStorageFault`. */
export async function failStorageReadsAtLaunch(page) {
    await page.addInitScript(failObjectStoreMethod, 'get');
}

export async function clearStorageFault(page) {
    await page.evaluate(() => globalThis.restoreObjectStoreMethod());
}

/** Runs in the page. */
function failObjectStoreMethod(methodName) {
    const originalMethod = IDBObjectStore.prototype[methodName];
    IDBObjectStore.prototype[methodName] = () => {
        throw new DOMException('Injected storage failure', 'QuotaExceededError');
    };
    globalThis.restoreObjectStoreMethod = () => {
        IDBObjectStore.prototype[methodName] = originalMethod;
    };
}
