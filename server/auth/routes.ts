import type { FastifyInstance } from 'fastify';
import { codeRequestSchema, tokenRequestSchema, type Credentials } from '../../lib/sync/protocol/authMessages';
import { CODE_LIFETIME_MS } from '../../lib/sync/protocol/limits';
import { MINUTE_MS } from '../../lib/util/time';
import type { ServerContext } from '../context';
import { createUnauthorizedError, HttpError, parseRequest } from '../httpError';
import type { MailMessage } from '../mailer';
import { authenticateToken, deleteAccount, issueToken, revokeToken } from './accounts';
import { redeemCode, reserveSend, saveCode } from './codes';
import { generateCode } from './secrets';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set only on routes in the scope of `requireAuthentication`. */
        credentials: Credentials;
    }
}

export const MAX_SIGN_IN_REQUESTS_PER_MINUTE = 30;

const SIGN_IN_ROUTE_OPTIONS = {
    bodyLimit: 1000,
    config: { rateLimit: { max: MAX_SIGN_IN_REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS } },
};

export function registerSignInRoutes(app: FastifyInstance, context: ServerContext): void {
    app.post('/auth/code', SIGN_IN_ROUTE_OPTIONS, async (request, reply) => {
        const { email } = parseRequest(codeRequestSchema, request.body);
        if (!(await reserveSend(context, email))) {
            throw new HttpError(429, 'rate-limited', 'Too many codes were requested for this address');
        }
        const code = generateCode();
        await context.mailer.sendMail(createCodeMessage(email, code)).catch((error: NodeJS.ErrnoException) => {
            // Only `error.code` is logged: an SMTP error's message and fields contain the address.
            request.log.error({ mailErrorCode: error.code }, 'Sending a sign-in code failed');
            throw new HttpError(503, 'mail-unavailable', 'The mail server did not accept the message');
        });
        // Saved after the send, so that a failed resend leaves the previous code valid.
        await saveCode(context, email, code);
        return reply.code(204).send();
    });

    app.post('/auth/token', SIGN_IN_ROUTE_OPTIONS, async (request) => {
        const { email, code } = parseRequest(tokenRequestSchema, request.body);
        const verdict = await redeemCode(context, email, code);
        if (verdict === 'rate-limited') {
            throw new HttpError(429, 'rate-limited', 'Too many wrong codes were entered for this address');
        }
        if (verdict === 'refused') {
            throw new HttpError(401, 'invalid-code', 'The code is wrong, expired or already used');
        }
        return issueToken(context, email);
    });
}

/** Guards every route of `scope`. The hook runs before the body is read. */
export function requireAuthentication(scope: FastifyInstance, context: ServerContext): void {
    scope.decorateRequest('credentials');
    scope.addHook('onRequest', async (request) => {
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const userId = token && (await authenticateToken(context, token));
        if (!token || !userId) {
            throw createUnauthorizedError();
        }
        request.credentials = { token, userId };
    });
}

export function registerAccountRoutes(scope: FastifyInstance, context: ServerContext): void {
    scope.delete('/auth/token', async (request, reply) => {
        await revokeToken(context, request.credentials.token);
        return reply.code(204).send();
    });

    scope.delete('/account', async (request, reply) => {
        await deleteAccount(context, request.credentials.userId);
        return reply.code(204).send();
    });
}

function createCodeMessage(email: string, code: string): MailMessage {
    return {
        to: email,
        subject: 'Your Saltdeck sign-in code',
        text: [
            `Your Saltdeck sign-in code is ${code}`,
            `It works once and expires in ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
            'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
    };
}
