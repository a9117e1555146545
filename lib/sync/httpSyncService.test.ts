import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS } from '../util/time';
import { createHttpSyncService, isSecureServerUrl } from './httpSyncService';

async function startHttpServer(handleRequest) {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    return `http://127.0.0.1:${server.address().port}`;
}

test.each([
    ['headers', () => {}],
    ['body', (_request, response) => response.write('{')],
])('a request times out while it waits for the %s', async (_name, handleRequest) => {
    const service = createHttpSyncService(await startHttpServer(handleRequest), 100);
    await expect(service.pullLogs('token', null)).rejects.toMatchObject({ code: 'unreachable' });
});

test('an abort signal ends a request', async () => {
    const controller = new AbortController();
    const service = createHttpSyncService(await startHttpServer(() => controller.abort()), HOUR_MS);
    await expect(service.pullLogs('token', null, controller.signal)).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([200, 401, 502])("a proxy's HTML page with status %i is a server error", async (status) => {
    const url = await startHttpServer((_request, response) => response.writeHead(status).end('<html></html>'));
    await expect(createHttpSyncService(url).deleteAccount('token')).rejects.toMatchObject({ code: 'server-error' });
});

test.each([
    ['https://sync.example.com/api', true],
    ['http://localhost:8787', true],
    ['http://127.0.0.1/', true],
    ['http://sync.example.com', false],
    ['http://localhost.example.com', false],
    ['http://localhost:80@example.com', false],
    ['', false],
])('isSecureServerUrl(%j) is %s', (url, expected) => {
    expect(isSecureServerUrl(url)).toBe(expected);
});
