import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { computeChecksum } from '../lib/sync/protocol/checksum';
import { createRange } from '../lib/util/collections';
import { buildServer, startServerDependencies, startServerProcess } from '../test/sync/serverProcess';
import { createCredentials, createWireLogs, getSortedIds, pullAllPages, TEST_EMAIL } from '../test/sync/wireFixtures';

const WAIT_OPTIONS = { timeout: 8000 };

let dependencies;
let servers;

beforeEach(async () => {
    dependencies = await startServerDependencies();
    servers = [];
});

afterEach(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await dependencies.close();
});

async function startServer(environment = {}, nodeArguments = undefined) {
    const server = await startServerProcess({ ...dependencies.environment, ...environment }, nodeArguments);
    servers.push(server);
    return server;
}

async function signIn({ service }) {
    return (await createCredentials({ service, getLatestCode: dependencies.mailCatcher.getLatestCode })).token;
}

/** Starts a push and blocks it in mid-transaction: its entries are inserted, and its user's row is not yet updated. */
async function startBlockedPush(server, token, logs) {
    const lockHolder = new Client(dependencies.database.url).on('error', () => undefined);
    await lockHolder.connect();
    await lockHolder.query('BEGIN; LOCK TABLE users IN SHARE MODE');
    const outcome = server.service.pushLogs(token, { logs }).then(
        () => 'accepted',
        (error) => error.code,
    );
    const waitersQuery = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    await vi.waitUntil(async () => (await dependencies.database.query(waitersQuery)).length > 0, WAIT_OPTIONS);
    return { outcome, releaseLock: () => lockHolder.end() };
}

async function expectStoredLogs(server, token, logs) {
    expect(await server.service.pullLogs(token, null)).toMatchObject({ logs, checksum: computeChecksum(logs) });
}

test('the server names a missing variable and exits', async () => {
    await expect(startServer({ SMTP_URL: '' })).rejects.toThrow(/code 1.*SMTP_URL/);
});

test('the server exits when AUTH_SECRET has changed', async () => {
    await signIn(await startServer());
    await expect(startServer({ AUTH_SECRET: 'x'.repeat(32) })).rejects.toThrow(/code 1.*AUTH_SECRET differs/);
});

test('the built server runs outside the repository', async () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'saltdeck-server-'));
    onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
    cpSync(path.dirname(buildServer()), outputDirectory, { recursive: true });
    const server = await startServer({}, [path.join(outputDirectory, 'main.mjs')]);
    const token = await signIn(server);
    const logs = createWireLogs(50);
    await server.service.pushLogs(token, { logs });
    await expectStoredLogs(server, token, logs);
});

test('a reader that follows the cursor misses nothing from overlapping writers on two servers', async () => {
    const [firstServer, secondServer] = await Promise.all([startServer(), startServer()]);
    const token = await signIn(firstServer);
    const pushedLogs = [];
    const pulledLogs = [];
    let cursor = null;
    let activeWriterCount = 6;

    async function runWriter(writerIndex) {
        const { service } = writerIndex % 2 === 0 ? firstServer : secondServer;
        try {
            for (const batchIndex of createRange(40)) {
                const logs = createWireLogs(1 + (batchIndex % 9));
                pushedLogs.push(...logs);
                await service.pushLogs(token, { logs });
            }
        } finally {
            activeWriterCount--;
        }
    }

    async function pullNewLogs() {
        const pages = await pullAllPages(secondServer.service, token, cursor);
        pulledLogs.push(...pages.flatMap((page) => page.logs));
        cursor = pages.at(-1).nextSince;
        expect(pages.at(-1).checksum).toBe(computeChecksum(pulledLogs));
    }

    const writers = Promise.all(createRange(activeWriterCount).map(runWriter));
    // The bound keeps the reader under the server's rate limit.
    for (let pullCount = 0; activeWriterCount > 0 && pullCount < 900; pullCount++) {
        await pullNewLogs();
    }
    await writers;
    await pullNewLogs();
    expect(getSortedIds(pulledLogs)).toEqual(getSortedIds(pushedLogs));
});

test('a server killed in mid-push keeps what it acknowledged, and accepts the retry', async () => {
    const server = await startServer();
    const token = await signIn(server);
    const [acknowledgedLogs, interruptedLogs] = [createWireLogs(20), createWireLogs(20)];
    await server.service.pushLogs(token, { logs: acknowledgedLogs });
    const push = await startBlockedPush(server, token, interruptedLogs);
    await server.stop('SIGKILL');
    await push.releaseLock();
    expect(await push.outcome).toBe('unreachable');

    const restartedServer = await startServer();
    await expectStoredLogs(restartedServer, token, acknowledgedLogs);
    await restartedServer.service.pushLogs(token, { logs: interruptedLogs });
    await expectStoredLogs(restartedServer, token, [...acknowledgedLogs, ...interruptedLogs]);
});

test('the server recovers when its database connections are cut in mid-push', async () => {
    const server = await startServer();
    const token = await signIn(server);
    const logs = createWireLogs(20);
    const push = await startBlockedPush(server, token, logs);
    await dependencies.database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'saltdeck-server'`,
    );
    expect(await push.outcome).toBe('server-error');
    await push.releaseLock();

    await vi.waitFor(() => server.service.pushLogs(token, { logs }), WAIT_OPTIONS);
    await expectStoredLogs(server, token, logs);
});

test('SIGTERM finishes the request in flight, then exits with 0', async () => {
    const server = await startServer();
    const push = await startBlockedPush(server, await signIn(server), createWireLogs(1));
    const exitCode = server.stop('SIGTERM');
    await vi.waitUntil(() => server.getOutput().includes('Shutting down'), WAIT_OPTIONS);
    await push.releaseLock();
    expect(await push.outcome).toBe('accepted');
    expect(await exitCode).toBe(0);
});

test('the log holds no address, code or token, even when mail fails', async () => {
    const server = await startServer({ LOG_LEVEL: 'debug' });
    const token = await signIn(server);
    await server.service.pullLogs(token, null);
    await dependencies.mailCatcher.close();
    await expect(server.service.requestCode(TEST_EMAIL)).rejects.toMatchObject({ code: 'mail-unavailable' });
    await server.stop();
    const secrets = [TEST_EMAIL, dependencies.mailCatcher.getLatestCode(TEST_EMAIL), token];
    expect(server.getOutput()).toContain('/auth/token');
    expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
});
