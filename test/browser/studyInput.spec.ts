import { AGAIN, EASY, GOOD } from '../../lib/scheduling/grade';
import { bank } from '../support/builtContent';
import { getButton, getGradeButton, getShownCard, launchApp, readSavedEntries } from './support/appDriver';
import { scaleText } from './support/browserDriver';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/inputDriver';

test.use({ hasTouch: true });

const getTextLength = (card) => [card.prompt, card.exhibit, card.answer, card.explanation].join('').length;
const longestCard = bank.cards.reduce((longest, card) =>
    getTextLength(card) > getTextLength(longest) ? card : longest,
);

async function readSavedGrades(page) {
    const entries = await readSavedEntries(page);
    return entries.map((entry) => entry.grade ?? entry.type);
}

async function getCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a finger from the center of the card. */
async function swipeCard(page, deltaX, deltaY) {
    const { x, y } = await getCenter(page.getByTestId('flashcard'));
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let step = 1; step <= 10; step++) {
        const touchPoints = [{ x: x + (deltaX * step) / 10, y: y + (deltaY * step) / 10 }];
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openLongestCardWithLargeText(page) {
    await page.setViewportSize({ width: 320, height: 568 });
    await scaleText(page, 2);
    await launchApp(page, { pro: true, path: `/study?cards=${longestCard.id}` });
    await expect(page.getByTestId('prompt')).toHaveCSS('font-size', '38px');
}

test('a tap on the card reveals the answer without moving the prompt', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    const prompt = page.getByTestId('flashcard').getByTestId('prompt');
    const boxBefore = await prompt.boundingBox();
    await page.getByTestId('flashcard').tap();
    await expect(page.getByTestId('answer')).toBeVisible();
    expect(await prompt.boundingBox()).toEqual(boxBefore);
});

test('the first card does not move when its gestures load', async ({ page }) => {
    const pendingRoute = new Promise((resolve) => page.route('**/SwipeableCard-*.js', resolve));
    await launchApp(page, { path: '/study' });
    const boxBefore = await page.getByTestId('prompt').boundingBox();
    await (await pendingRoute).continue();
    expect(await page.getByTestId('flashcard').getByTestId('prompt').boundingBox()).toEqual(boxBefore);
});

test('a swipe up reveals the answer', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    await getButton(page, 'Show answer').click({ trial: true });
    await swipeCard(page, 0, -120);
    await expect(page.getByTestId('answer')).toBeVisible();
});

for (const [direction, deltaX, grade] of [
    ['right', 150, GOOD],
    ['left', -150, AGAIN],
]) {
    test(`a swipe ${direction} saves grade ${grade}`, async ({ page }) => {
        await launchApp(page, { path: '/study' });
        await getButton(page, 'Show answer').click();
        await getGradeButton(page, 'Good').click({ trial: true });
        await swipeCard(page, deltaX, 0);
        await expect.poll(() => readSavedGrades(page)).toEqual([grade]);
    });
}

test('a swipe right on a hidden answer does nothing', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    await getButton(page, 'Show answer').click({ trial: true });
    await swipeCard(page, 150, 0);
    expect(await readSavedGrades(page)).toEqual([]);
    await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('a drag up on a card taller than the screen scrolls it', async ({ page }) => {
    await openLongestCardWithLargeText(page);
    await getButton(page, 'Show answer').click({ trial: true });
    await swipeCard(page, 0, -120);
    await expect.poll(() => page.getByTestId('flashcard').evaluate((card) => card.scrollTop)).toBeGreaterThan(0);
    await expect(getButton(page, 'Show answer')).toBeVisible();
});

test('at 320 points and 200% text, the longest card and all four grades can be reached', async ({ page }) => {
    await openLongestCardWithLargeText(page);
    await getButton(page, 'Show answer').click();
    const explanation = page.getByText(longestCard.explanation);
    await explanation.evaluate((element) => element.scrollIntoView({ block: 'end' }));

    const [textBox, cardBox] = [await explanation.boundingBox(), await page.getByTestId('flashcard').boundingBox()];
    expect(textBox.y + textBox.height).toBeLessThanOrEqual(cardBox.y + cardBox.height + 1);
    expect(textBox.x + textBox.width).toBeLessThanOrEqual(cardBox.x + cardBox.width);
    for (const label of ['Again', 'Hard', 'Good', 'Easy']) {
        await expect(getGradeButton(page, label)).toBeInViewport({ ratio: 1 });
        await getGradeButton(page, label).tap({ trial: true });
    }
});

test('a double tap on Show answer gives no grade', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    await doubleTap(page, getButton(page, 'Show answer'), getGradeButton(page, 'Good'));
    expect(await readSavedGrades(page)).toEqual([]);
});

test('a double tap on Good gives one grade and leaves the next card hidden', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    await getButton(page, 'Show answer').click();
    await doubleTap(page, getGradeButton(page, 'Good'), getButton(page, 'Show answer'));
    expect(await readSavedGrades(page)).toEqual([GOOD]);
    await expect(page.getByTestId('answer')).toBeHidden();
});

test('Space reveals, a digit grades and Ctrl+Z undoes', async ({ page }) => {
    await launchApp(page);
    await getButton(page, 'Study').click();
    const card = await getShownCard(page);
    await page.keyboard.press('Space');
    await page.keyboard.press('4');
    await expect(page.getByTestId('prompt')).not.toHaveText(card.prompt);
    await page.keyboard.press('Control+z');
    await expect(page.getByTestId('prompt')).toHaveText(card.prompt);
    expect(await readSavedGrades(page)).toEqual([EASY, 'undo']);
});

test('the answer enters the accessibility tree only on reveal', async ({ page }) => {
    await launchApp(page, { path: '/study' });
    const { answer } = await getShownCard(page);
    expect(await page.locator('body').ariaSnapshot()).not.toContain(answer);
    await getButton(page, 'Show answer').click();
    expect(await page.locator('body').ariaSnapshot()).toContain(answer);
});

test('the widest exhibit fits a phone without wrapping', async ({ page }) => {
    const countColumns = (card) => Math.max(...(card.exhibit ?? '').split('\n').map((line) => line.length));
    const card = bank.cards.reduce((widest, other) => (countColumns(other) > countColumns(widest) ? other : widest));
    await page.setViewportSize({ width: 360, height: 740 });
    await launchApp(page, { pro: true, path: `/study?cards=${card.id}` });
    const lineCount = await page
        .getByTestId('flashcard')
        .getByLabel('Exhibit')
        .locator('div')
        .evaluate((text) => Math.round(text.offsetHeight / parseFloat(getComputedStyle(text).lineHeight)));
    expect(lineCount).toBe(card.exhibit.split('\n').length);
});
