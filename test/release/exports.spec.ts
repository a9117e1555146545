import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { DEV_STATE_KEY } from '../../dev/devStateKey';
import { startStaticServer } from '../../scripts/staticServer';
import { completeOnboarding, finishSession, getButton, gradeShownCard, openTab } from '../browser/support/appDriver';
import { signIn } from '../browser/support/syncDriver';
import { bank, readBuiltContent } from '../support/builtContent';
import { startServerDependencies, startServerProcess } from '../sync/serverProcess';
import { TEST_EMAIL } from '../sync/wireFixtures';

/** The port in the address that `npm run build:web:loopback` builds in. */
const SYNC_PORT = '8788';

/** Runs copies of dist/web and dist/server outside the checkout, where no node_modules can be found. */
const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    deployment: async ({}, provide) => {
        const directory = mkdtempSync(path.join(tmpdir(), 'saltdeck-release-'));
        for (const name of ['web', 'server']) {
            cpSync(`dist/${name}`, path.join(directory, name), { recursive: true });
        }
        const site = await startStaticServer(path.join(directory, 'web'));
        const dependencies = await startServerDependencies();
        const environment = { ...dependencies.environment, PORT: SYNC_PORT, ALLOWED_ORIGINS: site.url };
        const server = await startServerProcess(environment, [path.join(directory, 'server/main.mjs')]);
        await provide({ url: site.url, mailCatcher: dependencies.mailCatcher });
        await server.stop();
        await dependencies.close();
        site.close();
        rmSync(directory, { recursive: true });
    },
});

function readBundles(directory) {
    const names = readdirSync(directory).filter((name) => /\.(js|hbc)$/.test(name));
    return names.map((name) => readFileSync(path.join(directory, name), 'latin1')).join('');
}

async function launchAndOnboard(page, url) {
    await page.goto(url);
    await completeOnboarding(page);
}

for (const [platform, output] of [
    ['web', 'web'],
    ['ios', 'native'],
    ['android', 'native'],
]) {
    test(`the ${platform} bundle holds the app and nothing from dev/`, () => {
        const bundles = readBundles(`dist/${output}/_expo/static/js/${platform}`);
        const markers = ['Show answer', DEV_STATE_KEY, 'Developer tools', 'payment method was declined'];
        expect(markers.filter((marker) => bundles.includes(marker))).toEqual(['Show answer']);
    });
}

test('start-up loads no card text, exam, search index or zod', () => {
    const scriptPaths = readFileSync('dist/web/index.html', 'utf8').match(/\/_expo\/[^"]+\.js/g);
    const scripts = scriptPaths.map((scriptPath) => readFileSync(`dist/web${scriptPath}`, 'utf8')).join('');
    const markers = [bank.cards[0].prompt, readBuiltContent('exams')[0].items[0].id, 'MiniSearch:', 'ZodError'];
    expect(markers.filter((marker) => scripts.includes(marker))).toEqual([]);
});

test('a review made in the release reaches a second device', async ({ page, browser, deployment }) => {
    await launchAndOnboard(page, deployment.url);
    await getButton(page, 'Study').click();
    await gradeShownCard(page, 'Good');
    await finishSession(page);
    const tablet = await browser.newPage();
    await launchAndOnboard(tablet, deployment.url);

    for (const device of [page, tablet]) {
        await openTab(device, 'Settings');
        await signIn(device, deployment.mailCatcher, TEST_EMAIL);
    }

    await openTab(tablet, 'Home');
    await expect(tablet.getByLabel('Streak: 1 day')).toBeVisible();
});

test('the release says that it cannot sell the unlock', async ({ page, deployment }) => {
    await launchAndOnboard(page, deployment.url);
    await openTab(page, 'Domains');
    await getButton(page, 'Unlock all 5 domains').click();
    await expect(page.getByText('Purchases are not available in this build.')).toBeVisible();
});
