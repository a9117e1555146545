import { bank } from '../support/builtContent';
import {
    completeOnboarding,
    finishSession,
    getButton,
    getHeading,
    getShownCard,
    gradeShownCard,
    launchApp,
    openTab,
} from './support/appDriver';
import { createDueCards, getCardRow } from './support/cardDriver';
import { expectAllDomainsOpenAndNotStarted } from './support/domainsDriver';
import { expect, test } from './support/fixtures';
import { answerShownQuestion, startQuiz } from './support/quizDriver';

const objective = bank.objectives.find(({ id }) => id === '1.3');
const objectiveName = `${objective.id} ${objective.title}`;
const objectivePath = `/objective/${objective.id}`;
const objectiveCards = bank.cards.filter((card) => card.objectiveId === objective.id);

function getStudyButton(page) {
    return page.getByRole('button', { name: /^Study \d+ cards?$/ });
}

test('a new user has Domain 1 open and Domains 2 to 5 locked, and Domain 3 opens the Paywall', async ({ page }) => {
    await page.goto('/');
    await completeOnboarding(page);
    await openTab(page, 'Domains');

    await expect(page.getByRole('button', { name: /^\d\.\d / })).toHaveText([/^1\.1/, /^1\.2/, /^1\.3/, /^1\.4/]);
    await expect(page.getByRole('button', { name: ', locked' })).toHaveText([/^2 /, /^3 /, /^4 /, /^5 /]);
    await page.getByRole('button', { name: '3 Security Architecture, locked' }).click();
    await expect(getHeading(page, 'Unlock Saltdeck')).toBeVisible();
});

test('the unlock opens every objective', async ({ page }) => {
    await launchApp(page, { path: '/domains', pro: true });
    await expectAllDomainsOpenAndNotStarted(page);
    await expect(page.getByRole('button', { name: ', locked' })).toHaveCount(0);
});

test('an objective shows its mastery and its due count', async ({ page }) => {
    await launchApp(page, { path: '/domains', prepare: createDueCards(objectiveCards) });
    await expect(getButton(page, `${objectiveName} ${objectiveCards.length} due 100%`)).toBeVisible();
    await expect(page.getByText(`Free · ${objectiveCards.length} due`)).toBeVisible();
});

test('the card list shows the new state of a card after a session', async ({ page }) => {
    const [card] = objectiveCards;
    await launchApp(page, { path: '/domains', prepare: createDueCards([card]) });
    await page.getByRole('button', { name: objectiveName }).click();
    await expect(getCardRow(page, card)).toContainText('Learning');
    await getStudyButton(page).click();
    await gradeShownCard(page, 'Good');
    await getButton(page, 'Done').click();
    await getButton(page, 'Back').click();
    await expect(getCardRow(page, card)).toContainText('Review');
});

test('the card list scrolls to its last card', async ({ page }) => {
    await launchApp(page, { path: objectivePath });
    await getCardRow(page, objectiveCards[0]).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(getCardRow(page, objectiveCards.at(-1))).toBeInViewport({ timeout: 500 });
    }).toPass();
});

test('Study on an objective leaves out the due cards of other objectives', async ({ page }) => {
    await launchApp(page, { path: objectivePath, prepare: createDueCards([bank.cards[0]]) });
    await getStudyButton(page).click();
    expect((await getShownCard(page)).objectiveId).toBe(objective.id);
});

test('Quiz on an objective leaves out the due cards of other objectives', async ({ page }) => {
    await launchApp(page, { path: objectivePath, prepare: createDueCards([bank.cards[0]]) });
    await startQuiz(page);
    expect((await getShownCard(page)).objectiveId).toBe(objective.id);
});

test('a card suspended in Objective Detail stays out of Study and Quiz until it is unsuspended', async ({ page }) => {
    const [card, otherCard] = objectiveCards;
    const prepare = createDueCards([card, otherCard]);
    await launchApp(page, { path: objectivePath, settings: { newPerDay: 0 }, prepare });

    await test.step('suspend by long-press', async () => {
        await getCardRow(page, card).click({ delay: 1000 });
        await getButton(page, 'Suspend').click();
        await expect(getCardRow(page, card)).toContainText('Suspended');
    });
    await test.step('a whole study session skips the card', async () => {
        await getStudyButton(page).click();
        expect(await gradeShownCard(page, 'Good')).toBe(otherCard);
        await getButton(page, 'Back').click();
    });
    await test.step('a whole quiz skips the card', async () => {
        await startQuiz(page);
        for (let index = 0; index < 10; index++) {
            expect(await answerShownQuestion(page, { correctly: true })).not.toBe(card);
            await getButton(page, index < 9 ? 'Next' : 'See results').click();
        }
        await getButton(page, 'Finish').click();
    });
    await test.step('unsuspend by the visible menu', async () => {
        await getButton(getCardRow(page, card), 'Card options').click();
        await getButton(page, 'Unsuspend').click();
    });
    await test.step('Study and Quiz show the card again', async () => {
        await getStudyButton(page).click();
        expect(await getShownCard(page)).toBe(card);
        await getButton(page, 'Done').click();
        await startQuiz(page);
        expect(await getShownCard(page)).toBe(card);
    });
});

test('Finish leads from the session of an objective to Home, with no screen left beneath it', async ({ page }) => {
    await launchApp(page, { path: '/domains' });
    await page.getByRole('button', { name: objectiveName }).click();
    await getStudyButton(page).click();
    await gradeShownCard(page, 'Good');
    await finishSession(page);
    await expect(getHeading(page, 'Today')).toBeVisible();
    await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
    await expect(page.getByText('cards seen')).toHaveCount(0);
});

test('the summary of an objective counts the cards that are still due elsewhere', async ({ page }) => {
    const prepare = createDueCards([bank.cards[0], objectiveCards[0]]);
    await launchApp(page, { path: objectivePath, settings: { newPerDay: 0 }, prepare });
    await getStudyButton(page).click();
    await gradeShownCard(page, 'Good');
    await expect(page.getByText('1 other card is still due.')).toBeVisible();
});
