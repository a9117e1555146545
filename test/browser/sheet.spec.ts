import { getButton, launchApp } from './support/appDriver';
import { expect, test } from './support/fixtures';

async function dragHandleDown(page) {
    const handle = page.getByTestId('sheet-handle');
    await handle.hover();
    const { x, y } = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 100, y + 150, { steps: 10 });
    await page.mouse.up();
}

for (const [name, closeSheet] of Object.entries({
    'a pull-down': dragHandleDown,
    'the backdrop': (page) => getButton(page, 'Close').click(),
    Escape: (page) => page.keyboard.press('Escape'),
})) {
    test(`${name} closes a sheet`, async ({ page }) => {
        await launchApp(page);
        await getButton(page, 'Quiz').click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await closeSheet(page);
        await expect(page.getByRole('dialog')).toBeHidden();
    });
}
