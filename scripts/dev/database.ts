import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_CATALOG_NAME = '3D000';

/** A database on the local PostgreSQL, as the operating system's user. */
export function getLocalDatabaseUrl(databaseName: string): string {
    return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/${databaseName}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
    const url = new URL(databaseUrl);
    url.pathname = databaseName;
    return url.href;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase(
    databaseUrl: string,
    sql: string,
    parameters?: unknown[],
): Promise<QueryResultRow[]> {
    const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
    try {
        return (await client.query(sql, parameters)).rows;
    } finally {
        await client.end();
    }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    try {
        await queryDatabase(databaseUrl, 'SELECT 1');
    } catch (error) {
        if (!(error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME)) {
            throw error;
        }
        const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
        await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${escapeIdentifier(name)}`);
    }
}
