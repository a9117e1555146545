import { expect } from '@playwright/test';
import { getButton, getShownCard } from './appDriver';

export function getQuizOptions(page) {
    return page.getByRole('group', { name: 'Options', exact: true }).getByRole('button');
}

export function getWrongOption(card) {
    return card.options.find((option) => option !== card.answer);
}

/** Starts a quiz from a screen that has a Quiz button. */
export async function startQuiz(page, length = 10) {
    await getButton(page, 'Quiz').click();
    await page.getByRole('button', { name: `${length} questions` }).click();
}

/** Answers the question on screen, waits until the answer is saved, and returns the card. */
export async function answerShownQuestion(page, { correctly }) {
    const card = await getShownCard(page);
    await getButton(page, correctly ? card.answer : getWrongOption(card)).click();
    await expect(page.getByTestId('option-correct')).toBeVisible();
    return card;
}
