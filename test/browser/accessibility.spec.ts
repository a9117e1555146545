import { scaleText } from './support/browserDriver';
import { expect } from './support/fixtures';
import { activateByKeyboard, clickControl } from './support/inputDriver';
import { listAxeViolations, listClippedElements, listElementsInInsets, listSmallTargets } from './support/layoutChecks';
import { openScreen, SCREENS } from './support/screenCatalog';
import { test } from './support/syncFixtures';

const PHONE_INSETS = { top: 47, bottom: 34 };

for (const screen of SCREENS) {
    test.describe(screen.name, () => {
        test('is reached by keyboard and has no axe violation', async ({
            page,
            launchWithServer,
            mailCatcher,
            email,
        }) => {
            await openScreen(screen, { page, launchWithServer, mailCatcher, email, activateControl: activateByKeyboard });
            expect.soft(await listAxeViolations(page), 'light phone').toEqual([]);

            await page.emulateMedia({ colorScheme: 'dark' });
            await page.setViewportSize({ width: 1180, height: 820 });
            await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(16, 23, 24)');
            expect.soft(await listAxeViolations(page), 'dark tablet').toEqual([]);
        });

        test('fits a 320-point phone at 200% text', async ({ page, launchWithServer, mailCatcher, email }) => {
            await page.setViewportSize({ width: 320, height: 640 });
            await scaleText(page, 2);
            await openScreen(screen, {
                page,
                launchWithServer,
                mailCatcher,
                email,
                activateControl: clickControl,
            });
            await expect.poll(() => listClippedElements(page)).toEqual([]);
        });

        test('has full-size targets inside the safe area', async ({ page, launchWithServer, mailCatcher, email }) => {
            const devtools = await page.context().newCDPSession(page);
            await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
            await openScreen(screen, {
                page,
                launchWithServer,
                mailCatcher,
                email,
                activateControl: clickControl,
            });
            expect.soft(await listSmallTargets(page)).toEqual([]);
            await expect.poll(() => listElementsInInsets(page, PHONE_INSETS)).toEqual([]);
        });
    });
}
