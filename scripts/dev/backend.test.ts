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
