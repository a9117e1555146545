import { assert, asyncProperty, constantFrom, jsonValue } from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { MAX_BODY_BYTES } from '../lib/sync/protocol/limits';
import { setUpTestServer } from '../test/sync/testServer';
import {
    createCredentials,
    createWireEvent,
    createWireLog,
    createWireLogs,
    createWireSettings,
} from '../test/sync/wireFixtures';
import { MAX_ACCOUNT_BYTES } from './sync/push';

const server = setUpTestServer();
let token;

beforeEach(async () => {
    ({ token } = await createCredentials(server));
});

function postRawBody(body, contentType = 'application/json') {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': contentType };
    return fetch(`${server.url}/sync/logs`, { method: 'POST', headers, body });
}

/** A push of one valid log and one event whose payload is the given JSON text. */
function createBodyWithPayload(payloadJson) {
    const request = { logs: createWireLogs(1), events: [createWireEvent({ payload: 'PAYLOAD' })] };
    return JSON.stringify(request).replace('"PAYLOAD"', payloadJson);
}

test.each([
    ['GET', '/sync/logs'],
    ['POST', '/sync/logs'],
    ['DELETE', '/auth/token'],
    ['DELETE', '/account'],
])('%s %s requires a token', async (method, path) => {
    const response = await fetch(server.url + path, { method });
    expect(response.status).toBe(401);
    expect(await response.json()).toEqual({ error: 'unauthorized', message: expect.any(String) });
});

test.each([
    ['an empty body', '', 400],
    ['truncated JSON', '{"logs": [', 400],
    ['null', 'null', 400],
    ['logs that are not a list', '{"logs": 7}', 400],
    ['invalid settings', JSON.stringify({ logs: [], settings: createWireSettings({ newPerDay: 101 }) }), 400],
    ['an impossible resetAt', '{"logs": [], "resetAt": "2027-02-30T00:00:00Z"}', 400],
    ['a resetAt that leaves no later time', '{"logs": [], "resetAt": "9999-12-31T23:59:59.999Z"}', 400],
    ['an oversized body', JSON.stringify({ logs: [], padding: 'x'.repeat(MAX_BODY_BYTES) }), 413],
])('a push of %s is refused', async (_name, body, expectedStatus) => {
    const response = await postRawBody(body);
    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toEqual({ error: 'invalid-request', message: expect.any(String) });
});

test('a push of another content type is refused', async () => {
    expect((await postRawBody('<logs/>', 'application/xml')).status).toBe(415);
});

test('an invalid cursor is refused', async () => {
    await expect(server.service.pullLogs(token, 'yesterday')).rejects.toMatchObject({ code: 'invalid-request' });
});

test.each([
    ['deeply nested', `{"list": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
    ['keyed by __proto__', '{"__proto__": {"isPolluted": true}}'],
])('a payload that is %s does not fail the push', async (_name, payloadJson) => {
    expect((await postRawBody(createBodyWithPayload(payloadJson))).status).toBe(200);
    expect((await server.service.pullLogs(token, null)).logs).toHaveLength(1);
});

test('an entry with any JSON value in any field is either stored or rejected', async () => {
    const fields = constantFrom(...Object.keys({ ...createWireLog(), ...createWireEvent() }));
    let cursor = null;
    await assert(
        asyncProperty(fields, jsonValue({ stringUnit: 'binary' }), async (field, value) => {
            const request = {
                logs: [createWireLog({ [field]: value })],
                events: [createWireEvent({ [field]: value })],
            };
            const { rejected } = await server.service.pushLogs(token, request);
            const page = await server.service.pullLogs(token, cursor);
            cursor = page.nextSince;
            expect(rejected.length + page.logs.length + page.events.length).toBe(2);
        }),
    );
});

test('a push that exceeds the account quota stores nothing', async () => {
    await server.database.query('UPDATE users SET byte_count = $1', [MAX_ACCOUNT_BYTES]);
    const push = server.service.pushLogs(token, { logs: createWireLogs(1) });
    await expect(push).rejects.toMatchObject({ code: 'account-full' });
    expect((await server.service.pullLogs(token, null)).logs).toEqual([]);
});

test.each([
    ['https://app.saltdeck.test', 'https://app.saltdeck.test'],
    ['https://other.test', null],
])('a preflight from %s gets the allowed origin %s', async (origin, expected) => {
    await server.restart({ ALLOWED_ORIGINS: 'https://app.saltdeck.test/' });
    const headers = { Origin: origin, 'Access-Control-Request-Method': 'DELETE' };
    const response = await fetch(`${server.url}/account`, { method: 'OPTIONS', headers });
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expected);
});

test('the health check fails while the database is unavailable, and recovers', async () => {
    const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;
    await server.database.setAcceptsConnections(false);
    await server.database.terminateConnections();
    await expect.poll(getHealthStatus).toBe(503);
    await server.database.setAcceptsConnections(true);
    await expect.poll(getHealthStatus).toBe(200);
});
