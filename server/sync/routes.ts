import type { FastifyInstance } from 'fastify';
import { pullQuerySchema, type PullResponse, type PushResponse } from '../../lib/sync/protocol/syncMessages';
import type { ServerContext } from '../context';
import { parseRequest } from '../httpError';
import { readPage } from './pull';
import { savePush } from './push';
import { parsePush } from './pushRules';

export function registerSyncRoutes(scope: FastifyInstance, context: ServerContext): void {
    scope.post('/sync/logs', async (request): Promise<PushResponse> => {
        const push = parsePush(request.body);
        await savePush(context, request.credentials.userId, push);
        return { rejected: push.rejected };
    });

    scope.get('/sync/logs', async (request): Promise<PullResponse> => {
        const { since = 0 } = parseRequest(pullQuerySchema, request.query);
        return readPage(context, request.credentials.userId, since);
    });
}
