import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpSyncService } from '../../lib/sync/httpSyncService';
import { createTestDatabase } from '../../test/sync/testDatabase';
import { createCredentials } from '../../test/sync/wireFixtures';
import { startDevBackend } from './backend';

const LISTEN_ENVIRONMENT = { HOST: '127.0.0.1', PORT: '0' };

test('the dev backend creates a missing database, and reports a code that signs in', async () => {
    const database = await createTestDatabase();
    await database.drop();
    const codes = new Map();
    const backend = await startDevBackend({ ...LISTEN_ENVIRONMENT, DATABASE_URL: database.url }, (email, code) =>
        codes.set(email, code),
    );
    onTestFinished(() => backend.close().then(database.drop));
    const service = createHttpSyncService(`http://127.0.0.1:${backend.port}`);
    const { token } = await createCredentials({ service, getLatestCode: (email) => codes.get(email) });
    expect((await service.pullLogs(token, null)).logs).toEqual([]);
});

test('an unavailable database is reported in one line', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    await database.setAcceptsConnections(false);
    await expect(startDevBackend({ ...LISTEN_ENVIRONMENT, DATABASE_URL: database.url }, () => {})).rejects.toThrow(
        /^PostgreSQL is unavailable .*DATABASE_URL$/,
    );
});

test('a port in use leaves no database connection open', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const otherServer = createServer().listen(0, LISTEN_ENVIRONMENT.HOST);
    onTestFinished(() => void otherServer.close());
    await once(otherServer, 'listening');
    const environment = { ...LISTEN_ENVIRONMENT, PORT: String(otherServer.address().port), DATABASE_URL: database.url };

    await expect(startDevBackend(environment, () => {})).rejects.toThrow('EADDRINUSE');
    const connectionsQuery = `SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = 'saltdeck-server'`;
    await expect.poll(() => database.query(connectionsQuery), { timeout: 4000 }).toEqual([]);
});
