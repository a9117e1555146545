import type { SyncFailure } from '../../lib/sync/syncError';

export const FAILURE_MESSAGES: Record<SyncFailure, string> = {
    unreachable: 'Saltdeck could not reach the sync server. Check your connection.',
    unauthorized: 'Your sign-in has expired. Your progress is safe on this device.',
    'invalid-code': 'That code is wrong or has expired. Check it, or send a new one.',
    'invalid-request': 'The sync server refused the request. Update Saltdeck and try again.',
    'rate-limited': 'Too many attempts. Try again in an hour.',
    'mail-unavailable': 'The email could not be sent. Check the address, or try again later.',
    'account-full': 'Your account is full. New progress stays on this device.',
    'server-error': 'The sync server has a problem. Try again in a few minutes.',
    'storage-error': 'This device could not save the change. Free up some storage and try again.',
};
