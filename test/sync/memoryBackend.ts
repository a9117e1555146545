import { computeChecksum } from '../../lib/sync/protocol/checksum';
import { MAX_BATCH_BYTES, MAX_BODY_BYTES, MAX_ENTRIES_PER_CALL } from '../../lib/sync/protocol/limits';
import { encodeSettings } from '../../lib/sync/protocol/syncMessages';
import { encodeTimestamp } from '../../lib/sync/protocol/timestamp';
import { SyncError } from '../../lib/sync/syncError';
import type { SyncService } from '../../lib/sync/syncService';
import { isDroppedByReset, selectLatestReset } from '../../lib/sync/syncState';
import { generateCode } from '../../server/auth/secrets';
import { parsePush, selectLatestSettings, selectRowsToStore } from '../../server/sync/pushRules';
import { createTestClock } from '../support/testClock';

/**
 * An in-memory stand-in for the server. Tests make a call throw or wait by replacing `beforeCall`, which runs before
 * the call takes effect, or `afterCall`, which runs between its effect and its response.
 */
export function createMemoryBackend({ clock = createTestClock(), pageSize = MAX_ENTRIES_PER_CALL } = {}) {
    const codesByEmail = new Map();
    let sequenceNumber = 0;

    function getAccount(token) {
        const account = backend.accounts.find((candidate) => candidate.tokens.includes(token));
        if (!account) {
            throw new SyncError('unauthorized', 'Unknown token');
        }
        return account;
    }

    function createAccount(email) {
        const userId = `user-${++sequenceNumber}`;
        const account = { userId, email, tokens: [], rows: [], settings: null, resetAt: null, lastReceivedAt: 0 };
        backend.accounts.push(account);
        return account;
    }

    const handlers = {
        requestCode: (email) => void codesByEmail.set(email, generateCode()),
        createToken: (email, code) => {
            if (codesByEmail.get(email) !== code) {
                throw new SyncError('invalid-code', 'Wrong code');
            }
            codesByEmail.delete(email);
            const account = backend.accounts.find((candidate) => candidate.email === email) ?? createAccount(email);
            const token = `token-${++sequenceNumber}`;
            account.tokens.push(token);
            return { token, userId: account.userId };
        },
        revokeToken: (token) => {
            const account = getAccount(token);
            account.tokens = account.tokens.filter((candidate) => candidate !== token);
        },
        deleteAccount: (token) => {
            const account = getAccount(token);
            backend.accounts = backend.accounts.filter((candidate) => candidate !== account);
        },
        pushLogs: (token, request) => applyPush(getAccount(token), request, clock.now()),
        pullLogs: (token, since) => readPage(getAccount(token), since ? Date.parse(since) : 0, pageSize, clock.now()),
    };

    function wrapHandler(callName) {
        return async (...parameters) => {
            backend.calls.push(callName);
            await backend.beforeCall(callName);
            const response = handlers[callName](...parameters);
            await backend.afterCall(callName);
            return response;
        };
    }

    const backend = {
        clock,
        accounts: [],
        /** The name of every call so far. */
        calls: [],
        beforeCall: (_callName: string): unknown => undefined,
        afterCall: (_callName: string): unknown => undefined,
        getLatestCode: (email) => codesByEmail.get(email),
        service: Object.fromEntries(Object.keys(handlers).map((name) => [name, wrapHandler(name)])) as SyncService,
    };
    return backend;
}

export function throwUnreachable(): never {
    throw new SyncError('unreachable', 'Injected network failure');
}

function applyPush(account, request, now) {
    const push = parseSerializedPush(JSON.stringify(request));
    account.resetAt = selectLatestReset(account.resetAt, push.resetAt);
    account.rows = account.rows.filter((row) => !isDroppedByReset(row, account.resetAt));
    account.settings = selectLatestSettings(account.settings, push.settings);
    const ids = new Set(account.rows.map((row) => row.id));
    for (const row of selectRowsToStore(push, account.resetAt, now)) {
        if (!ids.has(row.id)) {
            ids.add(row.id);
            account.lastReceivedAt = Math.max(now, account.lastReceivedAt + 1);
            account.rows.push({ ...row, receivedAt: account.lastReceivedAt });
        }
    }
    return { rejected: push.rejected };
}

function parseSerializedPush(json) {
    if (Buffer.byteLength(json) > MAX_BODY_BYTES) {
        throw new SyncError('invalid-request', 'The body is too large');
    }
    try {
        return parsePush(JSON.parse(json));
    } catch (error) {
        throw new SyncError('invalid-request', error.message);
    }
}

function readPage(account, since, pageSize, now) {
    const newRows = account.rows.filter((row) => row.receivedAt > since);
    let runningBytes = 0;
    const rows = newRows.slice(0, pageSize).filter((row) => {
        runningBytes += Buffer.byteLength(row.body) + 1;
        return runningBytes <= MAX_BATCH_BYTES;
    });
    const parseBodies = (kind) => rows.filter((row) => row.kind === kind).map((row) => JSON.parse(row.body));
    return {
        logs: parseBodies('review'),
        events: parseBodies('event'),
        settings: account.settings && encodeSettings(account.settings),
        resetAt: account.resetAt === null ? null : encodeTimestamp(account.resetAt),
        nextSince: encodeTimestamp(rows.at(-1)?.receivedAt ?? since),
        hasMore: rows.length < newRows.length,
        checksum: computeChecksum(account.rows),
        entryCount: account.rows.length,
        serverTime: encodeTimestamp(now),
    };
}
