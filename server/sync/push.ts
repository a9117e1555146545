import type { PoolClient } from 'pg';
import { combineChecksums, computeChecksum } from '../../lib/sync/protocol/checksum';
import { selectLatestReset } from '../../lib/sync/syncState';
import type { ServerContext } from '../context';
import { runTransaction } from '../database';
import { HttpError } from '../httpError';
import { selectLatestSettings, selectRowsToStore, type EntryRow, type ParsedPush } from './pushRules';
import { lockUser, updateUser, type EntryTotals } from './userRow';

/** About 700,000 reviews. It bounds the disk space that one account can take. */
export const MAX_ACCOUNT_BYTES = 250_000_000;

const NO_ENTRIES: EntryTotals = { checksum: 0, entryCount: 0, byteCount: 0 };

const SELECT_CHANGED_TOTALS = `
    SELECT coalesce(bit_xor(id_hash), 0) AS checksum, count(*) AS "entryCount",
           coalesce(sum(byte_count), 0) AS "byteCount"
    FROM changed`;

/** Applies a push atomically: its reset first, then its entries and settings. Repeating a push changes nothing. */
export function savePush({ pool, getTime }: ServerContext, userId: string, push: ParsedPush): Promise<void> {
    return runTransaction(pool, async (client) => {
        const user = await lockUser(client, userId);
        const now = getTime();
        const resetAt = selectLatestReset(user.resetAt, push.resetAt);
        const isNewReset = resetAt !== null && resetAt !== user.resetAt;
        const deleted = isNewReset ? await deleteResetEntries(client, userId, resetAt) : NO_ENTRIES;

        const rows = selectRowsToStore(push, resetAt, now);
        const firstReceivedAt = Math.max(now, user.lastReceivedAt + 1);
        const inserted = await insertEntries(client, userId, rows, firstReceivedAt);

        const byteCount = user.byteCount - deleted.byteCount + inserted.byteCount;
        if (byteCount > MAX_ACCOUNT_BYTES) {
            throw new HttpError(413, 'account-full', `An account holds at most ${MAX_ACCOUNT_BYTES} bytes of entries`);
        }
        await updateUser(client, userId, {
            settings: selectLatestSettings(user.settings, push.settings),
            resetAt,
            lastReceivedAt: firstReceivedAt + rows.length - 1,
            checksum: combineChecksums(user.checksum, combineChecksums(deleted.checksum, inserted.checksum)),
            entryCount: user.entryCount - deleted.entryCount + inserted.entryCount,
            byteCount,
        });
    });
}

async function deleteResetEntries(client: PoolClient, userId: string, resetAt: number): Promise<EntryTotals> {
    const result = await client.query<EntryTotals>(
        `WITH changed AS (
             DELETE FROM entries WHERE user_id = $1 AND added_at <= $2
             RETURNING id_hash, octet_length(body) AS byte_count
         ) ${SELECT_CHANGED_TOTALS}`,
        [userId, resetAt],
    );
    return result.rows[0];
}

/** The first write of an id wins. Each row gets its own millisecond, so that a cursor can point between any two. */
async function insertEntries(
    client: PoolClient,
    userId: string,
    rows: EntryRow[],
    firstReceivedAt: number,
): Promise<EntryTotals> {
    const result = await client.query<EntryTotals>(
        `WITH changed AS (
             INSERT INTO entries (user_id, id, kind, added_at, body, id_hash, received_at)
             SELECT $1, *
             FROM unnest(
                 $2::text[], $3::entry_kind[], $4::bigint[], string_to_array($5, chr(10)), $6::bigint[], $7::bigint[]
             )
             ON CONFLICT (user_id, id) DO NOTHING
             RETURNING id_hash, octet_length(body) AS byte_count
         ) ${SELECT_CHANGED_TOTALS}`,
        [
            userId,
            rows.map((row) => row.id),
            rows.map((row) => row.kind),
            rows.map((row) => row.addedAt),
            // JSON has no raw line break, and one string is much faster to send than an array of escaped ones.
            rows.map((row) => row.body).join('\n'),
            rows.map((row) => computeChecksum([row])),
            rows.map((_, index) => firstReceivedAt + index),
        ],
    );
    return result.rows[0];
}
