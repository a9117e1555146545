import { REQUEST_TIMEOUT_MS } from './protocol/limits';
import { SYNC_ERROR_CODES, SyncError } from './syncError';
import type { SyncService } from './syncService';

const NO_CONTENT = 204;
const SECURE_URL_PATTERN = /^(https:\/\/.|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/;

interface RequestOptions {
    token?: string;
    body?: object;
    signal?: AbortSignal;
}

/** True for HTTPS, and for HTTP to loopback. A release build sends tokens nowhere else. */
export function isSecureServerUrl(url: string): boolean {
    return SECURE_URL_PATTERN.test(url);
}

export function createHttpSyncService(serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): SyncService {
    const baseUrl = serverUrl.replace(/\/+$/, '');

    async function sendRequest<Result>(method: string, path: string, options: RequestOptions): Promise<Result> {
        const { token, body, signal } = options;
        const headers = {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(body && { 'Content-Type': 'application/json' }),
        };
        const request = { method, headers, signal, body: body && JSON.stringify(body) };
        const { status, text } = await fetchText(baseUrl + path, request, timeoutMs);
        return decodeResponse(status, text) as Result;
    }

    return {
        requestCode: (email) => sendRequest('POST', '/auth/code', { body: { email } }),
        createToken: (email, code) => sendRequest('POST', '/auth/token', { body: { email, code } }),
        revokeToken: (token) => sendRequest('DELETE', '/auth/token', { token }),
        deleteAccount: (token) => sendRequest('DELETE', '/account', { token }),
        pushLogs: (token, body, signal) => sendRequest('POST', '/sync/logs', { token, body, signal }),
        pullLogs: (token, since, signal) =>
            sendRequest('GET', `/sync/logs?since=${encodeURIComponent(since ?? '')}`, { token, signal }),
    };
}

/** `timeoutMs` covers the body as well as the headers. */
async function fetchText(
    url: string,
    request: RequestInit,
    timeoutMs: number,
): Promise<{ status: number; text: string }> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    request.signal?.addEventListener('abort', abortRequest);
    try {
        const response = await fetch(url, { ...request, signal: controller.signal });
        return { status: response.status, text: await response.text() };
    } catch (cause) {
        throw new SyncError('unreachable', `${request.method} ${url} failed or timed out`, cause);
    } finally {
        clearTimeout(timer);
        request.signal?.removeEventListener('abort', abortRequest);
    }
}

/** Goes by the body's `error` and not by `status`, so that a proxy's own 401 page does not end the session. */
function decodeResponse(status: number, text: string): unknown {
    if (status === NO_CONTENT) {
        return undefined;
    }
    const body = parseJson(status, text);
    if (status < 300) {
        return body;
    }
    const code = SYNC_ERROR_CODES.find((candidate) => candidate === body?.error) ?? 'server-error';
    throw new SyncError(code, `HTTP ${status}: ${body?.message}`);
}

function parseJson(status: number, text: string): Record<string, unknown> | null {
    try {
        return JSON.parse(text);
    } catch (cause) {
        throw new SyncError('server-error', `HTTP ${status}: the response body is not JSON`, cause);
    }
}
