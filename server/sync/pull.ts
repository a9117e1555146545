import type { PoolClient } from 'pg';
import { MAX_BATCH_BYTES, MAX_ENTRIES_PER_CALL } from '../../lib/sync/protocol/limits';
import { encodeSettings, type PullResponse } from '../../lib/sync/protocol/syncMessages';
import { encodeTimestamp } from '../../lib/sync/protocol/timestamp';
import type { ServerContext } from '../context';
import { runTransaction } from '../database';
import type { EntryRow } from './pushRules';
import { readUser } from './userRow';

interface PageRow extends Pick<EntryRow, 'kind' | 'body'> {
    receivedAt: number;
    hasNext: boolean;
}

/** Returns the entries received after `since`. One snapshot serves both queries, so the checksum matches the page. */
export async function readPage(context: ServerContext, userId: string, since: number): Promise<PullResponse> {
    const { user, rows } = await runTransaction(
        context.pool,
        async (client) => ({ user: await readUser(client, userId), rows: await readPageRows(client, userId, since) }),
        'REPEATABLE READ',
    );
    const lastRow = rows.at(-1);
    return {
        logs: parseBodies(rows, 'review'),
        events: parseBodies(rows, 'event'),
        settings: user.settings && encodeSettings(user.settings),
        resetAt: user.resetAt === null ? null : encodeTimestamp(user.resetAt),
        nextSince: encodeTimestamp(lastRow?.receivedAt ?? since),
        hasMore: lastRow?.hasNext ?? false,
        checksum: user.checksum,
        entryCount: user.entryCount,
        serverTime: encodeTimestamp(context.getTime()),
    };
}

async function readPageRows(client: PoolClient, userId: string, since: number): Promise<PageRow[]> {
    // Each body counts one more byte, for the comma that follows it.
    const { rows } = await client.query<PageRow>(
        `SELECT kind, body, received_at AS "receivedAt", has_next AS "hasNext"
         FROM (
             SELECT kind, body, received_at,
                    sum(octet_length(body) + 1) OVER receipt_order AS running_bytes,
                    lead(received_at) OVER receipt_order IS NOT NULL AS has_next
             FROM entries
             WHERE user_id = $1 AND received_at > $2
             WINDOW receipt_order AS (ORDER BY received_at ROWS UNBOUNDED PRECEDING)
             ORDER BY received_at
             LIMIT $3
         ) AS candidates
         WHERE running_bytes <= $4
         ORDER BY received_at`,
        [userId, since, MAX_ENTRIES_PER_CALL, MAX_BATCH_BYTES],
    );
    return rows;
}

function parseBodies(rows: PageRow[], kind: EntryRow['kind']): unknown[] {
    return rows.filter((row) => row.kind === kind).map((row) => JSON.parse(row.body));
}
