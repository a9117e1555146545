import { beforeEach, describe, expect, test } from 'vitest';
import { computeChecksum } from '../../lib/sync/protocol/checksum';
import { MAX_BODY_BYTES, MAX_ENTRIES_PER_CALL, MAX_PAYLOAD_BYTES } from '../../lib/sync/protocol/limits';
import { DAY_MS } from '../../lib/util/time';
import { createMemoryBackend } from './memoryBackend';
import { setUpTestServer } from './testServer';
import {
    createCredentials,
    createWireEvent,
    createWireLog,
    createWireLogs,
    createWireSettings,
    formatTestTime,
    OTHER_EMAIL,
    pullAllPages,
    TEST_EMAIL,
} from './wireFixtures';

describe('the in-memory stand-in', () => defineContractTests(createMemoryBackend));

describe('the server, through the HTTP client', () => {
    const server = setUpTestServer();
    defineContractTests(() => server);
});

function defineContractTests(getBackend) {
    let backend;
    let credentials;
    const pushLogs = (request, token = credentials.token) => backend.service.pushLogs(token, { logs: [], ...request });
    const pullLogs = (since = null, token = credentials.token) => backend.service.pullLogs(token, since);

    beforeEach(async () => {
        backend = getBackend();
        credentials = await createCredentials(backend);
    });

    test('a new account is empty', async () => {
        expect(await pullLogs()).toEqual({
            logs: [],
            events: [],
            settings: null,
            resetAt: null,
            nextSince: '1970-01-01T00:00:00.000Z',
            hasMore: false,
            checksum: 0,
            entryCount: 0,
            serverTime: formatTestTime(),
        });
    });

    test('a code works once', async () => {
        await backend.service.requestCode(TEST_EMAIL);
        const code = backend.getLatestCode(TEST_EMAIL);
        await backend.service.createToken(TEST_EMAIL, code);
        await expect(backend.service.createToken(TEST_EMAIL, code)).rejects.toMatchObject({ code: 'invalid-code' });
    });

    test('revoking a token signs out only that device', async () => {
        const otherDevice = await createCredentials(backend);
        await backend.service.revokeToken(credentials.token);
        await expect(pullLogs()).rejects.toMatchObject({ code: 'unauthorized' });
        await expect(pullLogs(null, otherDevice.token)).resolves.toMatchObject({ logs: [] });
    });

    test('an address gets a new, empty account after deletion', async () => {
        await pushLogs({ logs: createWireLogs(1) });
        await backend.service.deleteAccount(credentials.token);
        const { token, userId } = await createCredentials(backend);
        expect(userId).not.toBe(credentials.userId);
        expect((await pullLogs(null, token)).logs).toEqual([]);
    });

    test('a second device pulls logs and events of unknown types unchanged', async () => {
        const logs = createWireLogs(2);
        const events = [createWireEvent({ type: 'future-type', text: 'é\u0000\ud800"\\', list: [{}] })];
        await pushLogs({ logs, events });
        const page = await pullLogs(null, (await createCredentials(backend)).token);
        expect(page).toMatchObject({ logs, events, entryCount: 3, checksum: computeChecksum([...logs, ...events]) });
    });

    test('another account can neither read, overwrite nor reset an entry', async () => {
        const log = createWireLog();
        await pushLogs({ logs: [log] });
        const { token } = await createCredentials(backend, OTHER_EMAIL);
        expect((await pullLogs(null, token)).logs).toEqual([]);
        await pushLogs({ logs: [{ ...log, grade: 1 }] }, token);
        await pushLogs({ resetAt: formatTestTime(1), settings: createWireSettings() }, token);
        expect(await pullLogs()).toMatchObject({ logs: [log], settings: null, resetAt: null });
    });

    test('the first write of an id wins', async () => {
        const log = createWireLog();
        await pushLogs({ logs: [log, { ...log, grade: 2 }] });
        await pushLogs({ logs: [{ ...log, grade: 1 }] });
        expect(await pullLogs()).toMatchObject({ logs: [log], checksum: computeChecksum([log]) });
    });

    test('the cursor finds an old review that was uploaded late, even if the server clock went back', async () => {
        await pushLogs({ logs: createWireLogs(1) });
        const { nextSince } = await pullLogs();
        backend.clock.advanceBy(-DAY_MS);
        const lateLog = createWireLog({ reviewedAt: formatTestTime(-30 * DAY_MS) });
        await pushLogs({ logs: [lateLog] });
        expect((await pullLogs(nextSince)).logs).toEqual([lateLog]);
    });

    test('an invalid entry is rejected alone', async () => {
        const [validLog, invalidLog] = [createWireLog(), createWireLog({ grade: 5 })];
        const oversizedEvent = createWireEvent({ text: 'x'.repeat(MAX_PAYLOAD_BYTES) });
        const { rejected } = await pushLogs({ logs: [invalidLog, null, validLog], events: [oversizedEvent] });
        expect(rejected).toEqual([
            { id: invalidLog.id, reason: expect.stringContaining('grade') },
            { id: null, reason: expect.stringContaining('expected object') },
            { id: oversizedEvent.id, reason: expect.stringContaining('payload') },
        ]);
        expect(await pullLogs()).toMatchObject({ logs: [validLog], events: [] });
    });

    test('a push with too many entries is refused', async () => {
        const request = { logs: createWireLogs(MAX_ENTRIES_PER_CALL), events: [createWireEvent()] };
        await expect(pushLogs(request)).rejects.toMatchObject({ code: 'invalid-request' });
    });

    test('pages respect the entry limit', async () => {
        await pushLogs({ logs: createWireLogs(MAX_ENTRIES_PER_CALL) });
        await pushLogs({ logs: createWireLogs(1) });
        const pages = await pullAllPages(backend.service, credentials.token);
        expect(pages.map((page) => page.logs.length)).toEqual([MAX_ENTRIES_PER_CALL, 1]);
    });

    test('pages respect the byte limit', async () => {
        const createLargeEvent = () => createWireEvent({ text: '€'.repeat(10_000) });
        await pushLogs({ events: Array.from({ length: 30 }, createLargeEvent) });
        await pushLogs({ events: Array.from({ length: 30 }, createLargeEvent) });
        const pages = await pullAllPages(backend.service, credentials.token);
        expect(pages.flatMap((page) => page.events)).toHaveLength(60);
        expect(Buffer.byteLength(JSON.stringify(pages[0]))).toBeLessThanOrEqual(MAX_BODY_BYTES);
    });

    test('the later settings win, and the stored ones win a tie', async () => {
        await pushLogs({ settings: createWireSettings({ newPerDay: 1 }) });
        await pushLogs({ settings: createWireSettings({ newPerDay: 2, updatedAt: formatTestTime(5) }) });
        await pushLogs({ settings: createWireSettings({ newPerDay: 3, updatedAt: formatTestTime(5) }) });
        await pushLogs({ settings: createWireSettings({ newPerDay: 4, updatedAt: formatTestTime(4) }) });
        expect((await pullLogs()).settings.newPerDay).toBe(2);
    });

    test("the device's own settings are not stored", async () => {
        await pushLogs({ settings: createWireSettings({ syncEnabled: true, onboarded: true }) });
        expect((await pullLogs()).settings).toEqual(createWireSettings());
    });

    test('a reset drops entries added up to its time, late uploads included', async () => {
        const laterLog = createWireLog({ addedAt: formatTestTime(1) });
        await pushLogs({ logs: [createWireLog(), laterLog] });
        await pushLogs({ resetAt: formatTestTime() });
        await pushLogs({ logs: [createWireLog()], resetAt: formatTestTime(-1) });
        const expected = { logs: [laterLog], resetAt: formatTestTime(), checksum: computeChecksum([laterLog]) };
        expect(await pullLogs()).toMatchObject(expected);
    });

    test("a push's reset applies before its entries, so a restored id is kept", async () => {
        const log = createWireLog();
        const restoredLog = { ...log, addedAt: formatTestTime(2) };
        await pushLogs({ logs: [log] });
        await pushLogs({ logs: [restoredLog], resetAt: formatTestTime(1) });
        expect((await pullLogs()).logs).toEqual([restoredLog]);
    });

    test.each([
        ['its reviewedAt', -DAY_MS, null, -DAY_MS],
        ['the server time when reviewedAt is in the future', DAY_MS, null, 0],
        ['resetAt + 1 ms while resetAt is in the future', 0, formatTestTime(DAY_MS), DAY_MS + 1],
    ])('a log without addedAt gets %s', async (_name, reviewedOffsetMs, resetAt, expectedOffsetMs) => {
        const { addedAt, desiredRetention, utcOffsetMinutes, durationMs, ...log } = createWireLog();
        await pushLogs({ logs: [{ ...log, reviewedAt: formatTestTime(reviewedOffsetMs) }], resetAt });
        expect((await pullLogs()).logs).toMatchObject([{ id: log.id, addedAt: formatTestTime(expectedOffsetMs) }]);
    });
}
