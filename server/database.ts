import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { Pool, TypeOverrides, types, type PoolClient } from 'pg';
import { REQUEST_TIMEOUT_MS } from '../lib/sync/protocol/limits';
import { SECOND_MS } from '../lib/util/time';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url).href);
const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

export function createPool(databaseUrl: string, onConnectionError: (error: Error) => void): Pool {
    // Every bigint in the schema is a timestamp, a count or a 32-bit hash, so it fits a number.
    const typeParsers = new TypeOverrides();
    typeParsers.setTypeParser(types.builtins.INT8, Number);
    const pool = new Pool({
        connectionString: databaseUrl,
        application_name: 'saltdeck-server',
        max: POOL_SIZE,
        types: typeParsers,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        query_timeout: REQUEST_TIMEOUT_MS,
        // Releases a user's row lock when the server that holds it has lost its network.
        idle_in_transaction_session_timeout: REQUEST_TIMEOUT_MS,
    });
    // An unhandled 'error' event ends the process. The pool emits only those of idle clients.
    pool.on('error', onConnectionError);
    pool.on('acquire', (client) => client.on('error', onConnectionError));
    pool.on('release', (_error, client) => client.off('error', onConnectionError));
    return pool;
}

/** Servers that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, log: (message: string) => void): Promise<void> {
    await runner({
        databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'migrations',
        advisoryLockMode: 'wait',
        log,
    });
}

export async function runTransaction<Result>(
    pool: Pool,
    task: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
    const client = await pool.connect();
    try {
        await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
        const result = await task(client);
        await client.query('COMMIT');
        client.release();
        return result;
    } catch (error) {
        // Destroying the connection rolls back, also when it is too broken to run ROLLBACK.
        client.release(true);
        throw error;
    }
}
