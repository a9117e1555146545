import type { Credentials } from '../../lib/sync/protocol/authMessages';
import { DAY_MS } from '../../lib/util/time';
import type { ServerContext } from '../context';
import { generateToken, hashEmail, hashToken } from './secrets';

export const TOKEN_IDLE_LIFETIME_MS = 180 * DAY_MS;

/** `last_used_at` is written at most this often, so that most requests authenticate with one read. */
const TOKEN_RENEWAL_INTERVAL_MS = DAY_MS;

/** Creates the account at the address's first sign-in. */
export async function issueToken({ pool, authSecret, getTime }: ServerContext, email: string): Promise<Credentials> {
    const token = generateToken();
    const { rows } = await pool.query<{ userId: string }>(
        `WITH account AS (
             INSERT INTO users (email_hash) VALUES ($1)
             ON CONFLICT (email_hash) DO UPDATE SET email_hash = $1
             RETURNING id
         )
         INSERT INTO tokens (token_hash, user_id, last_used_at) SELECT $2, id, $3 FROM account
         RETURNING user_id AS "userId"`,
        [hashEmail(authSecret, email), hashToken(token), new Date(getTime())],
    );
    return { token, userId: rows[0].userId };
}

/** Returns the token's user id and renews the token, or null when it is unknown or expired. */
export async function authenticateToken({ pool, getTime }: ServerContext, token: string): Promise<string | null> {
    const tokenHash = hashToken(token);
    const now = getTime();
    const { rows } = await pool.query<{ userId: string; lastUsedAt: Date }>(
        `SELECT user_id AS "userId", last_used_at AS "lastUsedAt" FROM tokens
         WHERE token_hash = $1 AND last_used_at > $2`,
        [tokenHash, new Date(now - TOKEN_IDLE_LIFETIME_MS)],
    );
    if (rows.length === 0) {
        return null;
    }
    if (now - rows[0].lastUsedAt.getTime() >= TOKEN_RENEWAL_INTERVAL_MS) {
        await pool.query('UPDATE tokens SET last_used_at = $2 WHERE token_hash = $1', [tokenHash, new Date(now)]);
    }
    return rows[0].userId;
}

export async function revokeToken({ pool }: ServerContext, token: string): Promise<void> {
    await pool.query('DELETE FROM tokens WHERE token_hash = $1', [hashToken(token)]);
}

/** Tokens and entries go with the user's row, by ON DELETE CASCADE. */
export async function deleteAccount({ pool }: ServerContext, userId: string): Promise<void> {
    await pool.query(
        `WITH account AS (DELETE FROM users WHERE id = $1 RETURNING email_hash),
              codes AS (DELETE FROM sign_in_codes WHERE email_hash IN (SELECT email_hash FROM account))
         DELETE FROM sign_in_limits WHERE email_hash IN (SELECT email_hash FROM account)`,
        [userId],
    );
}

export async function deleteExpiredTokens({ pool, getTime }: ServerContext): Promise<void> {
    await pool.query('DELETE FROM tokens WHERE last_used_at <= $1', [new Date(getTime() - TOKEN_IDLE_LIFETIME_MS)]);
}
