import { fastifyCompress } from '@fastify/compress';
import { fastifyCors } from '@fastify/cors';
import { fastifyHelmet } from '@fastify/helmet';
import { fastifyRateLimit } from '@fastify/rate-limit';
import { fastify, type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { MAX_BODY_BYTES } from '../lib/sync/protocol/limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../lib/util/time';
import { startCleanup } from './auth/cleanup';
import { registerAccountRoutes, registerSignInRoutes, requireAuthentication } from './auth/routes';
import { verifyAuthSecret } from './auth/secrets';
import type { Config } from './config';
import type { ServerContext } from './context';
import { createPool, migrateDatabase } from './database';
import { HttpError } from './httpError';
import { registerSyncRoutes } from './sync/routes';

/** Per client address. A first upload of 100,000 reviews makes about 150 requests. */
const MAX_REQUESTS_PER_MINUTE = 1200;
const REQUEST_READ_TIMEOUT_MS = 30 * SECOND_MS;

/** A smaller response fits TCP's initial window, so compressing it would cost CPU and save no round trip. */
const MIN_COMPRESSED_BYTES = 12_000;

export interface AppOptions extends Pick<ServerContext, 'mailer' | 'getTime'> {
    config: Config;
}

/** Migrates the database and returns a server that is ready to listen. Closing it releases every resource. */
export async function createApp({ config, mailer, getTime }: AppOptions): Promise<FastifyInstance> {
    const app = fastify({
        // The default serializer would log the client's IP address and the raw URL.
        logger: {
            level: config.LOG_LEVEL,
            serializers: { req: (request) => ({ method: request.method, url: request.routeOptions.url }) },
        },
        bodyLimit: MAX_BODY_BYTES,
        requestTimeout: REQUEST_READ_TIMEOUT_MS,
        trustProxy: config.TRUST_PROXY,
        // The default, 'error', would fail a whole push because of one event's payload.
        onProtoPoisoning: 'remove',
        onConstructorPoisoning: 'remove',
    });
    await migrateDatabase(config.DATABASE_URL, (message) => app.log.debug(message));
    const pool = createPool(config.DATABASE_URL, (error) => app.log.warn(`Database connection lost: ${error.message}`));
    app.addHook('onClose', () => pool.end());
    const context: ServerContext = { pool, mailer, getTime, authSecret: config.AUTH_SECRET };
    await verifyAuthSecret(context);

    await registerPlugins(app, config);
    registerRoutes(app, context);
    await startCleanup(app, context);
    return app;
}

async function registerPlugins(app: FastifyInstance, config: Config): Promise<void> {
    await app.register(fastifyHelmet);
    await app.register(fastifyCors, {
        origin: config.ALLOWED_ORIGINS,
        methods: ['GET', 'POST', 'DELETE'],
        maxAge: HOUR_MS / SECOND_MS,
    });
    await app.register(fastifyRateLimit, {
        global: false,
        errorResponseBuilder: (_request, { after }) =>
            new HttpError(429, 'rate-limited', `Too many requests from this client; retry in ${after}`),
    });
    await app.register(fastifyCompress, {
        encodings: ['gzip'],
        threshold: MIN_COMPRESSED_BYTES,
        globalDecompression: false,
    });
}

function registerRoutes(app: FastifyInstance, context: ServerContext): void {
    app.setErrorHandler(sendError);
    app.setNotFoundHandler(() => {
        throw new HttpError(404, 'not-found', 'No route matches this method and path');
    });
    app.addHook('onSend', async (_request, reply) => {
        reply.header('Cache-Control', 'no-store');
        if (!app.server.listening) {
            // A keep-alive connection that outlives its last response would delay the shutdown.
            reply.header('Connection', 'close');
        }
    });

    app.get('/health', async () => {
        await context.pool.query('SELECT 1').catch(() => {
            throw new HttpError(503, 'database-unavailable', 'The database does not answer');
        });
        return { status: 'ok' };
    });
    registerSignInRoutes(app, context);
    app.register(async (scope) => {
        // Added before authentication, so that requests with an invalid token count too.
        scope.addHook('onRequest', scope.rateLimit({ max: MAX_REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS }));
        requireAuthentication(scope, context);
        registerAccountRoutes(scope, context);
        registerSyncRoutes(scope, context);
    });
}

function sendError(error: FastifyError | HttpError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
    if (error instanceof HttpError) {
        return reply.code(error.statusCode).send({ error: error.code, message: error.message });
    }
    if (error.statusCode !== undefined && error.statusCode < 500) {
        return reply.code(error.statusCode).send({ error: 'invalid-request', message: error.message });
    }
    // Only the stack is logged: a database error's other fields can quote a row.
    request.log.error({ stack: error.stack }, 'Request failed');
    return reply.code(500).send({ error: 'server-error', message: 'The server could not complete the request' });
}
