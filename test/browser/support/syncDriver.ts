import { expect, type Page } from '@playwright/test';
import type { MailCatcher } from '../../../dev/mailCatcher';

export function getSyncSwitch(page: Page) {
    return page.getByRole('switch', { name: 'Sync across devices' });
}

export function getSyncStatus(page: Page, text: string) {
    return page.getByRole('status').filter({ hasText: text });
}

export async function submitEmail(page: Page, email: string) {
    await page.getByLabel('Email address').fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
}

export async function submitCode(page: Page, code: string) {
    await page.getByLabel('8-digit code').fill(code);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** From the sign-in screen, asks for a code and returns the one that was mailed. */
export async function requestCode(page: Page, mailCatcher: MailCatcher, email: string) {
    await submitEmail(page, email);
    await expect(page.getByLabel('8-digit code')).toBeVisible();
    return mailCatcher.getLatestCode(email);
}

/** From Settings, signs in and waits for the first sync. */
export async function signIn(page: Page, mailCatcher: MailCatcher, email: string) {
    await getSyncSwitch(page).click();
    await submitCode(page, await requestCode(page, mailCatcher, email));
    await expect(getSyncStatus(page, 'Up to date')).toContainText('Last synced');
}
