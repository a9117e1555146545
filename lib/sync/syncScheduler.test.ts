import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { throwUnreachable } from '../../test/sync/memoryBackend';
import { createSignedInDevices } from '../../test/sync/testDevice';
import { updateSettings } from '../settings/settings';
import { FIRST_RETRY_DELAY_MS } from './syncScheduler';

let backend;
let phone;

beforeEach(async () => {
    vi.useFakeTimers();
    ({ backend, phone } = await createSignedInDevices());
    backend.calls = [];
});

afterEach(() => vi.useRealTimers());

test('each retry waits twice as long as the last', async () => {
    const startedAt = Date.now();
    const attemptTimes = [];
    backend.beforeCall = () => {
        attemptTimes.push((Date.now() - startedAt) / FIRST_RETRY_DELAY_MS);
        throwUnreachable();
    };
    await phone.sync();
    await vi.advanceTimersByTimeAsync(15 * FIRST_RETRY_DELAY_MS);
    expect(attemptTimes).toEqual([0, 1, 3, 7, 15]);
});

test('a successful retry uploads the outbox and ends the retries', async () => {
    await phone.gradeCards(2);
    backend.beforeCall = throwUnreachable;
    await phone.sync();
    backend.beforeCall = () => {};
    await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect(backend.accounts[0].rows).toHaveLength(2);
    expect(vi.getTimerCount()).toBe(0);
});

test('a refused token is not retried', async () => {
    backend.accounts[0].tokens = [];
    expect(await phone.sync()).toBe('unauthorized');
    expect(vi.getTimerCount()).toBe(0);
});

test('requests during a sync wait for it, and share one more sync', async () => {
    backend.beforeCall = () => new Promise((resolve) => setTimeout(resolve, 1000));
    void phone.sync();
    await vi.advanceTimersByTimeAsync(100);
    void phone.sync();
    void phone.sync();
    await vi.advanceTimersByTimeAsync(100);
    expect(backend.calls).toHaveLength(1);
    await vi.runAllTimersAsync();
    expect(backend.calls).toHaveLength(2);
});

test('no call is made while sync is off', async () => {
    await updateSettings(phone.store, { syncEnabled: false });
    await phone.gradeCards(1);
    await phone.sync();
    expect(backend.calls).toEqual([]);
});

test('syncUnsentChanges makes no call when nothing is waiting', async () => {
    await phone.client.syncUnsentChanges();
    expect(backend.calls).toEqual([]);
});

test('syncUnsentChanges sends a settings edit', async () => {
    await updateSettings(phone.store, { newPerDay: 7 });
    await phone.client.syncUnsentChanges();
    expect(backend.accounts[0].settings.newPerDay).toBe(7);
});
