import type { PoolClient } from 'pg';
import type { VersionedSettings } from '../../lib/sync/protocol/syncMessages';
import { createUnauthorizedError } from '../httpError';

export interface EntryTotals {
    checksum: number;
    entryCount: number;
    byteCount: number;
}

export interface UserRow extends EntryTotals {
    settings: VersionedSettings | null;
    resetAt: number | null;
    lastReceivedAt: number;
}

const SELECT_USER = `
    SELECT settings, reset_at AS "resetAt", last_received_at AS "lastReceivedAt",
           checksum, entry_count AS "entryCount", byte_count AS "byteCount"
    FROM users WHERE id = $1`;

export function readUser(client: PoolClient, userId: string): Promise<UserRow> {
    return queryUser(client, SELECT_USER, userId);
}

/** Holds the row until the transaction ends, so that one user's pushes commit in the order of their receipt times. */
export function lockUser(client: PoolClient, userId: string): Promise<UserRow> {
    return queryUser(client, `${SELECT_USER} FOR UPDATE`, userId);
}

export async function updateUser(client: PoolClient, userId: string, user: UserRow): Promise<void> {
    await client.query(
        `UPDATE users
         SET settings = $2, reset_at = $3, last_received_at = $4, checksum = $5, entry_count = $6, byte_count = $7
         WHERE id = $1`,
        [userId, user.settings, user.resetAt, user.lastReceivedAt, user.checksum, user.entryCount, user.byteCount],
    );
}

async function queryUser(client: PoolClient, sql: string, userId: string): Promise<UserRow> {
    const { rows } = await client.query<UserRow>(sql, [userId]);
    if (rows.length === 0) {
        // Another device deleted the account after this request was authenticated.
        throw createUnauthorizedError();
    }
    return rows[0];
}
