import { expect } from '@playwright/test';

export function clickControl(control) {
    return control.click();
}

/** Moves the focus to `control` with Tab, then presses Enter. */
export async function activateByKeyboard(control) {
    const { keyboard } = control.page();
    await expect(async () => {
        await keyboard.press('Tab');
        expect(await control.evaluate((element) => element.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0], timeout: 20_000 });
    await keyboard.press('Enter');
}

/** Taps twice, exactly 80 ms apart on the page's clock. `replacement` is the control that the first tap brings up. */
export async function doubleTap(page, button, replacement) {
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    // Off center, because the center can be the gap between two replacement buttons.
    const tapButton = () => page.mouse.click(x + width / 2 + 20, y + height / 2);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
    await tapButton();
    await expect(replacement).toBeVisible();
    await page.clock.runFor(80);
    await tapButton();
    await page.clock.resume();
    await replacement.click({ trial: true });
}
