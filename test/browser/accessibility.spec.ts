import { scaleText } from './support/browserDriver';
import { expect } from './support/fixtures';
import { activateByKeyboard } from './support/inputDriver';
import { listAxeViolations, listClippedElements, listElementsInInsets, listSmallTargets } from './support/layoutChecks';
import { openScreen, SCREENS } from './support/screenCatalog';
import { test as base } from './support/syncFixtures';

const PHONE_INSETS = { top: 47, bottom: 34 };
const VIEWPORTS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
const PAGE_COLORS = { light: 'rgb(243, 245, 246)', dark: 'rgb(16, 23, 24)' };

const test = base.extend({
    screenFixtures: ({ page, launchWithServer, mailCatcher, email }, provide) =>
        provide({ page, launchWithServer, mailCatcher, email }),
});

for (const screen of SCREENS) {
    test.describe(screen.name, () => {
        test('is reached by keyboard and has no axe violation', async ({ page, screenFixtures }) => {
            await openScreen(screen, screenFixtures, activateByKeyboard);
            for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
                await page.setViewportSize(viewport);
                for (const [colorScheme, pageColor] of Object.entries(PAGE_COLORS)) {
                    await page.emulateMedia({ colorScheme });
                    await expect(page.locator('body')).toHaveCSS('background-color', pageColor);
                    expect.soft(await listAxeViolations(page), `${colorScheme} ${deviceName}`).toEqual([]);
                }
            }
        });

        test('fits a 320-point phone at 200% text', async ({ page, screenFixtures }) => {
            await page.setViewportSize({ width: 320, height: 640 });
            await scaleText(page, 2);
            await openScreen(screen, screenFixtures);
            await expect.poll(() => listClippedElements(page)).toEqual([]);
        });

        test('has full-size targets inside the safe area', async ({ page, screenFixtures }) => {
            const devtools = await page.context().newCDPSession(page);
            await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
            await openScreen(screen, screenFixtures);
            expect.soft(await listSmallTargets(page)).toEqual([]);
            await expect.poll(() => listElementsInInsets(page, PHONE_INSETS)).toEqual([]);
        });
    });
}
