import type { FastifyInstance } from 'fastify';
import { startMailCatcher } from '../../dev/mailCatcher';
import { createApp } from '../../server/app';
import { parseConfig } from '../../server/config';
import { createSmtpMailer } from '../../server/mailer';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './database';

/** A variable of the same name in the environment replaces each of these. */
const DEFAULT_ENVIRONMENT = {
    DATABASE_URL: getLocalDatabaseUrl('saltdeck_dev'),
    MAIL_FROM: 'Saltdeck <sign-in@saltdeck.test>',
    AUTH_SECRET: 'a-secret-that-only-development-uses',
    LOG_LEVEL: 'warn',
};

export interface DevBackend {
    port: number;
    close(): Promise<void>;
}

/** Starts the real server and the mail catcher, in this process. When it rejects, nothing is left open. */
export async function startDevBackend(
    environment: Record<string, string | undefined>,
    onCode: (email: string, code: string) => void,
): Promise<DevBackend> {
    const mailCatcher = await startMailCatcher(onCode);
    let app: FastifyInstance | undefined;

    async function closeBackend(): Promise<void> {
        await app?.close();
        await mailCatcher.close();
    }

    try {
        const config = parseConfig({ ...DEFAULT_ENVIRONMENT, ...environment, SMTP_URL: mailCatcher.smtpUrl });
        await createDatabaseIfMissing(config.DATABASE_URL).catch((cause: NodeJS.ErrnoException) => {
            const reason = cause.message || cause.code;
            throw new Error(`PostgreSQL is unavailable (${reason}); start it or set DATABASE_URL`, { cause });
        });
        const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
        app = await createApp({ config, mailer, getTime: Date.now });
        const url = await app.listen({ host: config.HOST, port: config.PORT });
        return { port: Number(new URL(url).port), close: closeBackend };
    } catch (error) {
        await closeBackend();
        throw error;
    }
}
