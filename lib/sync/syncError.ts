/** `unreachable` covers no connection and a timeout. The others are the `error` field of a server response. */
export const SYNC_ERROR_CODES = [
    'unreachable',
    'unauthorized',
    'invalid-code',
    'invalid-request',
    'rate-limited',
    'mail-unavailable',
    'account-full',
    'server-error',
] as const;

export type SyncErrorCode = (typeof SYNC_ERROR_CODES)[number];

export class SyncError extends Error {
    constructor(
        readonly code: SyncErrorCode,
        message: string,
        cause?: unknown,
    ) {
        super(message, { cause });
        this.name = 'SyncError';
    }
}

export type SyncFailure = SyncErrorCode | 'storage-error';

/** The service throws only SyncErrors, so any other error comes from the device's storage or keychain. */
export function classifyFailure(error: unknown): SyncFailure {
    return error instanceof SyncError ? error.code : 'storage-error';
}
