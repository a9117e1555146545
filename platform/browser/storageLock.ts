import type { StorageLock } from '../../lib/storage/keyValueStore';

const LOCK_NAME = 'saltdeck-storage';

/** One tab owns the data. Another tab waits, and takes over when the first one closes. */
export const browserStorageLock: StorageLock = {
    acquire: async (onBlocked) => {
        if (!(await holdLock({ ifAvailable: true }))) {
            onBlocked();
            await holdLock({});
        }
    },
};

/** Resolves to whether the lock was granted. A granted lock is held until the tab closes. */
function holdLock(options: LockOptions): Promise<boolean> {
    return new Promise((resolve, reject) => {
        navigator.locks
            .request(LOCK_NAME, options, (lock) => {
                resolve(lock !== null);
                return lock && new Promise<never>(() => undefined);
            })
            .catch(reject);
    });
}
