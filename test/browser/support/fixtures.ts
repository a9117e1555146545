import { test as base, expect } from '@playwright/test';
import { startStaticServer } from '../../../scripts/staticServer';

export { expect };

/** Serves the dev export, and fails a test in which the page throws. */
export const test = base.extend({
    appServer: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
        async ({}, provide) => {
            const server = await startStaticServer('dev/dist');
            await provide(server);
            server.close();
        },
        { scope: 'worker' },
    ],
    baseURL: ({ appServer }, provide) => provide(appServer.url),
    page: async ({ page }, provide) => {
        const pageErrors = [];
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await provide(page);
        expect(pageErrors).toEqual([]);
    },
});
