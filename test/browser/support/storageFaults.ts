/** Makes every IndexedDB write throw, as on a full device. Returns the function that ends the fault. */
export async function failStorageWrites(page) {
    const originalPut = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
    await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
            throw new DOMException('Injected storage failure', 'QuotaExceededError');
        };
    });
    return () => originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
}
