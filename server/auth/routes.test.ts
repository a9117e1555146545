import { expect, test } from 'vitest';
import { startMailCatcher } from '../../dev/mailCatcher';
import { CODE_LIFETIME_MS } from '../../lib/sync/protocol/limits';
import { createRange } from '../../lib/util/collections';
import { setUpTestServer } from '../../test/sync/testServer';
import { createCredentials, createWireLogs, OTHER_EMAIL, TEST_EMAIL } from '../../test/sync/wireFixtures';
import { TOKEN_IDLE_LIFETIME_MS } from './accounts';
import { LIMIT_WINDOW_MS, MAX_FAILURES_PER_CODE, MAX_FAILURES_PER_WINDOW, MAX_SENDS_PER_WINDOW } from './codes';
import { MAX_SIGN_IN_REQUESTS_PER_MINUTE } from './routes';

const ACCOUNT_TABLES = ['users', 'tokens', 'entries', 'sign_in_codes', 'sign_in_limits'];

const server = setUpTestServer();

async function requestCode(email = TEST_EMAIL) {
    await server.service.requestCode(email);
    return server.getLatestCode(email);
}

/** Resolves with 'accepted' or the error's code. */
function submitCode(code, email = TEST_EMAIL) {
    return server.service.createToken(email, code).then(
        () => 'accepted',
        (error) => error.code,
    );
}

function submitWrongCodes(validCode, count) {
    const wrongCode = validCode === '00000000' ? '11111111' : '00000000';
    return Promise.all(createRange(count).map(() => submitCode(wrongCode)));
}

async function readRows(tables) {
    return (await Promise.all(tables.map((table) => server.database.query(`SELECT * FROM ${table}`)))).flat();
}

test('each code is 8 new digits, and replaces the previous one', async () => {
    const firstCode = await requestCode();
    const secondCode = await requestCode();
    expect(secondCode).toMatch(/^\d{8}$/);
    expect(await submitCode(firstCode)).toBe('invalid-code');
    expect(await submitCode(secondCode)).toBe('accepted');
});

test('the address is trimmed and lower-cased, and a code may contain spaces', async () => {
    await server.service.requestCode('  Learner@Example.COM ');
    const code = server.getLatestCode(TEST_EMAIL);
    expect(await submitCode(` ${code.slice(0, 4)} ${code.slice(4)}\n`, 'LEARNER@example.com')).toBe('accepted');
});

test.each(['', 'no-at-sign', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'the address %j is refused',
    async (email) => {
        await expect(server.service.requestCode(email)).rejects.toMatchObject({ code: 'invalid-request' });
    },
);

test('a code expires', async () => {
    const code = await requestCode();
    server.clock.advanceBy(CODE_LIFETIME_MS);
    expect(await submitCode(code)).toBe('invalid-code');
});

test('a code works only for its own address', async () => {
    const code = await requestCode();
    await requestCode(OTHER_EMAIL);
    expect(await submitCode(code, OTHER_EMAIL)).toBe('invalid-code');
});

test('concurrent submissions of one code yield one token', async () => {
    const code = await requestCode();
    const results = await Promise.all(createRange(3).map(() => submitCode(code)));
    expect(results.sort()).toEqual(['accepted', 'invalid-code', 'invalid-code']);
});

test.each([
    [MAX_FAILURES_PER_CODE - 1, 'accepted'],
    [MAX_FAILURES_PER_CODE, 'invalid-code'],
])('after %i wrong codes, the right one is %s', async (failureCount, expected) => {
    const code = await requestCode();
    await submitWrongCodes(code, failureCount);
    expect(await submitCode(code)).toBe(expected);
});

test("a new code does not reset an address's failures, but the next window does", async () => {
    await submitWrongCodes(await requestCode(), MAX_FAILURES_PER_WINDOW);
    expect(await submitCode(await requestCode())).toBe('rate-limited');
    server.clock.advanceBy(LIMIT_WINDOW_MS);
    expect(await submitCode(await requestCode())).toBe('accepted');
});

test('the limit on sends to an address survives a restart', async () => {
    await Promise.all(createRange(MAX_SENDS_PER_WINDOW).map(() => requestCode()));
    await server.restart();
    await expect(requestCode()).rejects.toMatchObject({ code: 'rate-limited' });
});

test('one client is limited across addresses', async () => {
    await Promise.all(createRange(MAX_SIGN_IN_REQUESTS_PER_MINUTE).map((index) => requestCode(`${index}@example.com`)));
    await expect(requestCode()).rejects.toMatchObject({ code: 'rate-limited' });
});

test('a failed resend is reported and leaves the previous code valid', async () => {
    const code = await requestCode();
    const stoppedCatcher = await startMailCatcher();
    await server.restart({ SMTP_URL: stoppedCatcher.smtpUrl });
    await stoppedCatcher.close();
    await expect(requestCode()).rejects.toMatchObject({ code: 'mail-unavailable' });
    expect(await submitCode(code)).toBe('accepted');
});

test('an idle token expires', async () => {
    const { token } = await createCredentials(server);
    server.clock.advanceBy(TOKEN_IDLE_LIFETIME_MS);
    await expect(server.service.pullLogs(token, null)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('using a token renews it', async () => {
    const { token } = await createCredentials(server);
    server.clock.advanceBy(TOKEN_IDLE_LIFETIME_MS - 1);
    await server.service.pullLogs(token, null);
    server.clock.advanceBy(TOKEN_IDLE_LIFETIME_MS - 1);
    await expect(server.service.pullLogs(token, null)).resolves.toMatchObject({ logs: [] });
});

test('expired codes, counters and tokens are deleted', async () => {
    await createCredentials(server);
    await requestCode();
    server.clock.advanceBy(TOKEN_IDLE_LIFETIME_MS);
    await server.restart();
    expect(await readRows(['tokens', 'sign_in_codes', 'sign_in_limits'])).toEqual([]);
});

test('the database holds no address, code or token', async () => {
    const { token } = await createCredentials(server);
    const code = await requestCode();
    const storedText = (await readRows(ACCOUNT_TABLES)).flatMap(Object.values).join(' ');
    expect([TEST_EMAIL, code, token].filter((secret) => storedText.includes(secret))).toEqual([]);
});

test('deleting the account leaves no row', async () => {
    const { token } = await createCredentials(server);
    await server.service.pushLogs(token, { logs: createWireLogs(3) });
    await requestCode();
    await server.service.deleteAccount(token);
    expect(await readRows(ACCOUNT_TABLES)).toEqual([]);
});
