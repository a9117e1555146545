import { randomBytes } from 'node:crypto';
import { getLocalDatabaseUrl, queryDatabase, replaceDatabaseName } from '../../scripts/dev/database';

const ADMIN_URL = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl('postgres');

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates an empty database with a random name. Nothing here touches any other database. */
export async function createTestDatabase() {
    const name = `saltdeck_test_${randomBytes(8).toString('hex')}`;
    const url = replaceDatabaseName(ADMIN_URL, name);
    await queryDatabase(ADMIN_URL, `CREATE DATABASE ${name}`);
    return {
        url,
        query: (sql: string, parameters?: unknown[]) => queryDatabase(url, sql, parameters),
        setAcceptsConnections: (isAccepting: boolean) =>
            queryDatabase(ADMIN_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAccepting}`),
        terminateConnections: () =>
            queryDatabase(ADMIN_URL, 'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1', [
                name,
            ]),
        drop: () => queryDatabase(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`),
    };
}
