import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { createHttpSyncService } from '../../lib/sync/httpSyncService';
import { createApp } from '../../server/app';
import { parseConfig } from '../../server/config';
import { createSmtpMailer } from '../../server/mailer';
import { createTestClock } from '../support/testClock';
import { startServerDependencies } from './serverProcess';

/**
 * Gives each test of the suite a new in-process server with a movable clock, on real PostgreSQL and SMTP.
 * The returned object's fields are assigned before each test.
 */
export function setUpTestServer() {
    let dependencies;
    let app;
    const server: any = {
        restart: async (environment = {}) => {
            await app?.close();
            const config = parseConfig({ ...dependencies.environment, LOG_LEVEL: 'silent', ...environment });
            const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
            app = await createApp({ config, mailer, getTime: server.clock.now });
            server.url = await app.listen({ host: config.HOST, port: config.PORT });
            server.service = createHttpSyncService(server.url);
        },
    };

    beforeAll(async () => {
        dependencies = await startServerDependencies();
        server.database = dependencies.database;
        server.getLatestCode = dependencies.mailCatcher.getLatestCode;
    });
    beforeEach(() => {
        server.clock = createTestClock();
        return server.restart();
    });
    afterEach(async () => {
        await app.close();
        await server.database.query('DELETE FROM users; DELETE FROM sign_in_codes; DELETE FROM sign_in_limits');
    });
    afterAll(() => dependencies.close());
    return server;
}
