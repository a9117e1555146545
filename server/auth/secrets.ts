import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../lib/sync/protocol/limits';
import type { ServerContext } from '../context';

const TOKEN_BYTES = 32;

export function generateCode(): string {
    return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function generateToken(): string {
    return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashEmail(authSecret: string, email: string): Buffer {
    return computeHmac(authSecret, `email:${email}`);
}

export function hashCode(authSecret: string, email: string, code: string): Buffer {
    return computeHmac(authSecret, `code:${email}:${code}`);
}

/** A token has 256 random bits, so an unkeyed hash cannot be reversed by search. */
export function hashToken(token: string): Buffer {
    return createHash('sha256').update(token).digest();
}

/** With another secret, every address would silently map to a new, empty account. */
export async function verifyAuthSecret({ pool, authSecret }: ServerContext): Promise<void> {
    const fingerprint = computeHmac(authSecret, 'fingerprint');
    await pool.query('INSERT INTO auth_secret (fingerprint) VALUES ($1) ON CONFLICT DO NOTHING', [fingerprint]);
    const { rowCount } = await pool.query('SELECT FROM auth_secret WHERE fingerprint = $1', [fingerprint]);
    if (rowCount === 0) {
        throw new Error("AUTH_SECRET differs from the secret that this database's accounts were hashed with");
    }
}

function computeHmac(authSecret: string, message: string): Buffer {
    return createHmac('sha256', authSecret).update(message).digest();
}
