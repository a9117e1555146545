import { MAX_BATCH_BYTES, MAX_ENTRIES_PER_CALL } from '../../lib/sync/protocol/limits';
import { encodeSettings, type PullResponse } from '../../lib/sync/protocol/syncMessages';
import { encodeTimestamp } from '../../lib/sync/protocol/timestamp';
import type { ServerContext } from '../context';
import { requireUserRow, type UserRow } from './userRow';

interface PageRow extends Pick<UserRow, 'settings' | 'resetAt' | 'checksum' | 'entryCount'> {
    logs: unknown[];
    events: unknown[];
    nextSince: number;
    hasMore: boolean;
}

/**
 * One statement reads one snapshot, so the checksum always matches the page.
 * In `running_bytes`, each body counts one more byte for the comma that follows it.
 */
const SELECT_PAGE = `
    WITH candidates AS (
        SELECT kind, body, received_at,
               sum(octet_length(body) + 1) OVER receipt_order AS running_bytes,
               lead(received_at) OVER receipt_order IS NOT NULL AS has_next
        FROM read_entries_after($1, $2, $3 + 1)
        WINDOW receipt_order AS (ORDER BY received_at ROWS UNBOUNDED PRECEDING)
        ORDER BY received_at
        LIMIT $3
    ), page AS (
        SELECT coalesce(json_agg(body::json ORDER BY received_at) FILTER (WHERE kind = 'review'), '[]') AS logs,
               coalesce(json_agg(body::json ORDER BY received_at) FILTER (WHERE kind = 'event'), '[]') AS events,
               coalesce(max(received_at), $2) AS "nextSince",
               coalesce(bool_and(has_next), false) AS "hasMore"
        FROM candidates
        WHERE running_bytes <= $4
    )
    SELECT page.*, settings, reset_at AS "resetAt", checksum, entry_count AS "entryCount"
    FROM users, page
    WHERE users.id = $1`;

/** Returns the entries received after `since`, as many as the limits of one call allow. */
export async function readPage({ pool, getTime }: ServerContext, userId: string, since: number): Promise<PullResponse> {
    const page = requireUserRow(
        await pool.query<PageRow>(SELECT_PAGE, [userId, since, MAX_ENTRIES_PER_CALL, MAX_BATCH_BYTES]),
    );
    return {
        ...page,
        settings: page.settings && encodeSettings(page.settings),
        resetAt: page.resetAt === null ? null : encodeTimestamp(page.resetAt),
        nextSince: encodeTimestamp(page.nextSince),
        serverTime: encodeTimestamp(getTime()),
    };
}
