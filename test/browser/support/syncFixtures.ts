import { randomUUID } from 'node:crypto';
import { startServerDependencies, startServerProcess } from '../../sync/serverProcess';
import { createCredentials } from '../../sync/wireFixtures';
import { launchApp } from './appDriver';
import { test as base } from './fixtures';
import { signIn } from './syncDriver';

/** Adds the real server on PostgreSQL and SMTP, a new address for each test, and a second device. */
export const test = base.extend({
    syncServer: [
        async ({ appServer }, provide) => {
            const dependencies = await startServerDependencies();
            const server = await startServerProcess({ ...dependencies.environment, ALLOWED_ORIGINS: appServer.url });
            await provide({ ...server, mailCatcher: dependencies.mailCatcher });
            await server.stop();
            await dependencies.close();
        },
        { scope: 'worker' },
    ],
    mailCatcher: ({ syncServer }, provide) => provide(syncServer.mailCatcher),
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    email: ({}, provide) => provide(`learner-${randomUUID().slice(0, 8)}@example.com`),
    /** `launchApp` at Settings, with the server's address and the server's time. */
    launchWithServer: ({ syncServer }, provide) =>
        provide((page, options = {}) =>
            launchApp(page, { path: '/settings', now: Date.now(), devState: { syncUrl: syncServer.url }, ...options }),
        ),
    /** `launchWithServer`, then signs in as `email` and waits for the first sync. */
    launchSignedIn: ({ launchWithServer, mailCatcher, email }, provide) =>
        provide(async (page, options) => {
            await launchWithServer(page, options);
            await signIn(page, mailCatcher, email);
        }),
    /** Counts the review logs that the server holds for `email`. */
    countServerLogs: async ({ syncServer, mailCatcher, email }, provide) => {
        const { service } = syncServer;
        const { token } = await createCredentials({ service, getLatestCode: mailCatcher.getLatestCode }, email);
        await provide(async () => (await service.pullLogs(token, null)).logs.length);
    },
    tablet: async ({ browser }, provide) => {
        const context = await browser.newContext({ viewport: { width: 1180, height: 820 } });
        await provide(await context.newPage());
        await context.close();
    },
});
