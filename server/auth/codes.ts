import type { PoolClient } from 'pg';
import { CODE_LIFETIME_MS } from '../../lib/sync/protocol/limits';
import { HOUR_MS } from '../../lib/util/time';
import type { ServerContext } from '../context';
import { runTransaction } from '../database';
import { hashCode, hashEmail } from './secrets';

export const MAX_FAILURES_PER_CODE = 5;
export const LIMIT_WINDOW_MS = HOUR_MS;
export const MAX_SENDS_PER_WINDOW = 10;
export const MAX_FAILURES_PER_WINDOW = 15;

export type CodeVerdict = 'accepted' | 'refused' | 'rate-limited';

interface SignInCounters {
    sendCount: number;
    failureCount: number;
}

/** Counts one send to `email`. Returns false when the address has reached its limit. */
export function reserveSend({ pool, authSecret, getTime }: ServerContext, email: string): Promise<boolean> {
    const emailHash = hashEmail(authSecret, email);
    return runTransaction(pool, async (client) => {
        const { sendCount } = await lockCounters(client, emailHash, getTime());
        if (sendCount >= MAX_SENDS_PER_WINDOW) {
            return false;
        }
        await client.query('UPDATE sign_in_limits SET send_count = send_count + 1 WHERE email_hash = $1', [emailHash]);
        return true;
    });
}

/** Replaces the address's previous code. */
export async function saveCode(context: ServerContext, email: string, code: string): Promise<void> {
    const { pool, authSecret, getTime } = context;
    await pool.query(
        `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, failure_count = 0`,
        [hashEmail(authSecret, email), hashCode(authSecret, email, code), new Date(getTime() + CODE_LIFETIME_MS)],
    );
}

/** Deletes the code when it matches, and counts a failure when it does not. */
export function redeemCode(context: ServerContext, email: string, code: string): Promise<CodeVerdict> {
    const { pool, authSecret, getTime } = context;
    const emailHash = hashEmail(authSecret, email);
    return runTransaction(pool, async (client) => {
        const { failureCount } = await lockCounters(client, emailHash, getTime());
        if (failureCount >= MAX_FAILURES_PER_WINDOW) {
            return 'rate-limited';
        }
        const { rowCount } = await client.query(
            `DELETE FROM sign_in_codes
             WHERE email_hash = $1 AND code_hash = $2 AND expires_at > $3 AND failure_count < $4`,
            [emailHash, hashCode(authSecret, email, code), new Date(getTime()), MAX_FAILURES_PER_CODE],
        );
        if (rowCount === 1) {
            return 'accepted';
        }
        await recordFailure(client, emailHash);
        return 'refused';
    });
}

export async function deleteExpiredCodes({ pool, getTime }: ServerContext): Promise<void> {
    const now = new Date(getTime());
    await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
    await pool.query('DELETE FROM sign_in_limits WHERE expires_at <= $1', [now]);
}

/** Returns the current window's counters. The upsert's row lock serializes concurrent requests for one address. */
async function lockCounters(client: PoolClient, emailHash: Buffer, now: number): Promise<SignInCounters> {
    await client.query('DELETE FROM sign_in_limits WHERE email_hash = $1 AND expires_at <= $2', [
        emailHash,
        new Date(now),
    ]);
    const { rows } = await client.query<SignInCounters>(
        `INSERT INTO sign_in_limits (email_hash, expires_at) VALUES ($1, $2)
         ON CONFLICT (email_hash) DO UPDATE SET email_hash = $1
         RETURNING send_count AS "sendCount", failure_count AS "failureCount"`,
        [emailHash, new Date(now + LIMIT_WINDOW_MS)],
    );
    return rows[0];
}

async function recordFailure(client: PoolClient, emailHash: Buffer): Promise<void> {
    const parameters = [emailHash];
    await client.query('UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email_hash = $1', parameters);
    await client.query('UPDATE sign_in_limits SET failure_count = failure_count + 1 WHERE email_hash = $1', parameters);
}
