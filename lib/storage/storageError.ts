export type StorageErrorCode = 'read-failed' | 'corrupt-value' | 'newer-format';

/** Stored data cannot be used. The value at `key` is left untouched. */
export class StorageError extends Error {
    constructor(
        readonly code: StorageErrorCode,
        readonly key: string,
        cause?: unknown,
    ) {
        super(`Storage error "${code}" at key "${key}"`, { cause });
        this.name = 'StorageError';
    }
}
