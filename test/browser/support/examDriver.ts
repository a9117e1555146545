import { expect } from '@playwright/test';
import { listFieldGroups } from '../../../lib/exam/blanks';
import { getAnswerKey } from '../../../lib/exam/scoring';
import { readBuiltContent } from '../../support/builtContent';
import { getButton } from './appDriver';
import { clickControl } from './inputDriver';

const forms = readBuiltContent('exams');

export const freeForm = forms.find((form) => form.free);
export const paidForm = forms.find((form) => !form.free);
export const exercises = readBuiltContent('exercises');

export function getOption(page, item, optionIndex) {
    return item.type === 'choice'
        ? page.getByRole('radio', { name: item.options[optionIndex], exact: true })
        : page.getByRole('checkbox', { name: item.options[optionIndex].text, exact: true });
}

/** Enters `response` for the untouched item on screen. `activateControl` presses one control. */
export async function answerItem(page, item, { response = getAnswerKey(item), activateControl = clickControl } = {}) {
    for (const value of response) {
        if (item.type === 'order') {
            await activateControl(getButton(page, `Not placed: ${item.steps[value].text}`));
        } else if (item.type === 'choice' || item.type === 'select') {
            await activateControl(getOption(page, item, value));
        } else {
            await fillOpenBlank(page, item, response, activateControl);
        }
    }
}

export async function jumpToQuestion(page, itemIndex) {
    await getButton(page, 'All questions').click();
    await page.getByRole('button', { name: `Question ${itemIndex + 1},` }).click();
}

export async function openSubmitSheet(page) {
    await getButton(page, 'All questions').click();
    await getButton(page, 'Finish exam').click();
}

async function fillOpenBlank(page, item, response, activateControl) {
    const name = await page.getByRole('radiogroup').getAttribute('aria-label');
    const blank = listFieldGroups(item, 0)
        .flatMap(({ title, fields }) => fields.filter(({ label }) => name === (title ? `${title}, ${label}` : label)))
        .at(0);
    const options = page.getByRole('radiogroup', { name, exact: true });
    await activateControl(options.getByRole('radio', { name: blank.options[response[blank.blankIndex]], exact: true }));
    await expect(options).toBeHidden();
}
