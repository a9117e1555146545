import { randomUUID } from 'node:crypto';
import { DEFAULT_SYNCED_SETTINGS } from '../../lib/settings/settings';
import type { PullResponse } from '../../lib/sync/protocol/syncMessages';
import type { SyncService } from '../../lib/sync/syncService';
import { TEST_START_TIME } from '../support/testClock';

export const TEST_EMAIL = 'learner@example.com';
export const OTHER_EMAIL = 'other@example.com';

export interface Backend {
    service: SyncService;
    getLatestCode(email: string): string;
}

/** The ISO time `offsetMs` after the test clock's start. */
export function formatTestTime(offsetMs = 0) {
    return new Date(TEST_START_TIME + offsetMs).toISOString();
}

export function createWireLog(overrides = {}) {
    return {
        id: randomUUID(),
        cardId: 'password-spraying-in-logs',
        mode: 'flash',
        grade: 3,
        reviewedAt: formatTestTime(),
        elapsedDays: 2,
        scheduledDays: 7,
        deviceId: '7d1f3a52-6c0e-4b7a-9f34-2a8e5c9d1b60',
        addedAt: formatTestTime(),
        desiredRetention: 0.85,
        utcOffsetMinutes: -300,
        durationMs: 4200,
        ...overrides,
    };
}

export function createWireLogs(count: number) {
    return Array.from({ length: count }, () => createWireLog());
}

export function createWireEvent(overrides = {}) {
    const payload = { cardId: 'password-spraying-in-logs', starred: true };
    return {
        id: randomUUID(),
        type: 'star',
        at: formatTestTime(),
        addedAt: formatTestTime(),
        ...payload,
        ...overrides,
    };
}

export function createWireSettings(overrides = {}) {
    return { ...DEFAULT_SYNCED_SETTINGS, updatedAt: formatTestTime(), ...overrides };
}

export async function createCredentials({ service, getLatestCode }: Backend, email = TEST_EMAIL) {
    await service.requestCode(email);
    return service.createToken(email, getLatestCode(email));
}

export async function pullAllPages(service: SyncService, token: string, since: string | null = null) {
    const pages: PullResponse[] = [];
    do {
        pages.push(await service.pullLogs(token, pages.at(-1)?.nextSince ?? since));
    } while (pages[pages.length - 1].hasMore);
    return pages;
}

export function getSortedIds(entries: readonly unknown[]) {
    return entries.map((entry) => (entry as { id: string }).id).sort();
}
