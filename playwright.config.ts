import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

export default defineConfig({
    projects: [
        { name: 'browser', testDir: 'test/browser' },
        { name: 'release', testDir: 'test/release', fullyParallel: false },
    ],
    testMatch: '**/*.spec.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // A page can stall on an overloaded machine. A test that passes only on its retry is reported as flaky.
    retries: 1,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: getChromiumLaunchOptions(),
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
});
