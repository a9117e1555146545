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

/** Holds the row until the transaction ends, so that one user's pushes commit in the order of their receipt times. */
export async function lockUser(client: PoolClient, userId: string): Promise<UserRow> {
    const result = await client.query<UserRow>(
        `SELECT settings, reset_at AS "resetAt", last_received_at AS "lastReceivedAt",
                checksum, entry_count AS "entryCount", byte_count AS "byteCount"
         FROM users WHERE id = $1 FOR UPDATE`,
        [userId],
    );
    return requireUserRow(result);
}

export async function updateUser(client: PoolClient, userId: string, user: UserRow): Promise<void> {
    await client.query(
        `UPDATE users
         SET settings = $2, reset_at = $3, last_received_at = $4, checksum = $5, entry_count = $6, byte_count = $7
         WHERE id = $1`,
        [userId, user.settings, user.resetAt, user.lastReceivedAt, user.checksum, user.entryCount, user.byteCount],
    );
}

/** The row is absent when another device deleted the account after this request was authenticated. */
export function requireUserRow<Row>({ rows }: { rows: Row[] }): Row {
    if (rows.length === 0) {
        throw createUnauthorizedError();
    }
    return rows[0];
}
