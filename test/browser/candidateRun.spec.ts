import { isReviewLog } from '../../lib/journal/entries';
import { formatStudyDay, getStudyDay } from '../../lib/scheduling/studyDay';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/util/time';
import { getButton, getHeading, getRow, openTab, readSavedStore } from './support/appDriver';
import { answerItem, openSubmitSheet, paidForm } from './support/examDriver';
import { expect } from './support/fixtures';
import { getSyncStatus, signIn } from './support/syncDriver';
import { test } from './support/syncFixtures';

/** FULL_RUN=1 follows the plan on each of the 60 days, and saves each day's Home in test-results/ for review. */
const IS_FULL_RUN = Boolean(process.env.FULL_RUN);
const MAX_DAILY_GRADES = IS_FULL_RUN ? Infinity : 60;
const EXAM_DAY = 60;
const SHORT_FORM_DAYS = [0, 3, 4, 5, 16, 17, 18, 19, 27, 35, 46, 50];
const BREAK_DAYS = [20, 21, 22, 23, 24, 25, 26];

async function reopenApp(page, timestamp) {
    await page.clock.setSystemTime(timestamp);
    await page.goto('/');
}

/** Returns the number of grades. Every seventh is Again. */
async function runStudySession(page, startButton) {
    await startButton.click();
    let gradeCount = 0;
    while (gradeCount < MAX_DAILY_GRADES) {
        await getButton(page, 'Show answer').or(getButton(page, 'Finish')).waitFor();
        if (await getButton(page, 'Finish').isVisible()) {
            break;
        }
        await page.clock.fastForward(10 * SECOND_MS);
        await page.keyboard.press('Space');
        await page.keyboard.press(++gradeCount % 7 === 0 ? '1' : '3');
        await expect(page.getByTestId('answer')).toBeHidden();
    }
    if (await getButton(page, 'Done').isVisible()) {
        await getButton(page, 'Done').click();
    }
    await getButton(page, 'Finish').click();
    return gradeCount;
}

test('a candidate prepares for 60 days, and both devices hold every review', async ({
    page: phone,
    browser,
    launchWithServer,
    mailCatcher,
    email,
}) => {
    test.setTimeout((IS_FULL_RUN ? 60 : 10) * MINUTE_MS);
    const tablet = await browser.newPage({ viewport: { width: 1180, height: 820 }, timezoneId: 'Etc/GMT+8' });
    const firstDay = getStudyDay(Date.now(), 0);
    const getNoon = (day) => (firstDay + day) * DAY_MS + 12 * HOUR_MS;
    let gradeCount = 0;

    async function signInFromHome(device) {
        await openTab(device, 'Settings');
        await signIn(device, mailCatcher, email);
        await openTab(device, 'Home');
    }

    async function applyPlan() {
        await getRow(phone, 'Exam plan').click();
        await getRow(phone, /^(Make a|Update) plan/).click();
        await getButton(phone, 'Apply plan').click();
        await expect(phone.getByText('Your plan: 30 minutes a day')).toBeVisible();
    }

    /** Does everything that Home asks for, and returns the number of grades. */
    async function followPlan(day) {
        await getRow(phone, 'Exam plan').waitFor();
        await phone.screenshot({ path: test.info().outputPath(`day-${day}-before.png`) });
        if (await phone.getByText('Update your plan').isVisible()) {
            await applyPlan();
        }
        const queueGradeCount = await runStudySession(phone, getButton(phone, 'Study'));
        await phone.reload();
        await getRow(phone, 'Exam plan').waitFor();
        await phone.screenshot({ path: test.info().outputPath(`day-${day}-after.png`) });
        const finalReviewButton = phone.getByRole('button', { name: /^Review \d+ weakest/ });
        return (
            queueGradeCount +
            ((await finalReviewButton.isVisible()) ? await runStudySession(phone, finalReviewButton) : 0)
        );
    }

    const eventsByDay = {
        0: async () => {
            await getButton(phone, 'Skip').click();
            await getButton(phone, 'Add date').click();
            await phone.getByLabel('Exam date').fill(formatStudyDay(firstDay + EXAM_DAY));
            await getButton(phone, 'Get started').click();
            await expect(phone.getByText('This is Domain 1 only')).toBeVisible();
        },
        3: async () => {
            await openTab(phone, 'Domains');
            await getButton(phone, 'Unlock all 5 domains').click();
            await getRow(phone, 'Buy for').click();
            await openTab(phone, 'Home');
        },
        4: applyPlan,
        5: () => signInFromHome(phone),
        19: applyPlan,
        27: async () => {
            await expect(phone.getByLabel('Streak: 0 days')).toBeVisible();
            gradeCount += await runStudySession(phone, getButton(phone, 'Review the 50 most overdue'));
            await applyPlan();
        },
        35: async () => {
            // The candidate flies west and studies on the tablet, whose clock is eight hours behind.
            await launchWithServer(tablet, { path: '/', now: getNoon(35) + 6 * HOUR_MS, pro: true });
            await signInFromHome(tablet);
            await expect(tablet.getByText('25 days until your exam')).toBeVisible();
            await expect(tablet.getByText(/your plan/i)).toBeVisible();
            gradeCount += await runStudySession(tablet, getButton(tablet, 'Study'));
        },
        46: applyPlan,
        50: async () => {
            await getButton(phone, 'Practice exam').click();
            await getRow(phone, paidForm.title).click();
            await getButton(phone, 'Start exam').click();
            for (const item of paidForm.items.slice(0, IS_FULL_RUN ? -1 : 2)) {
                await answerItem(phone, item);
                await getButton(phone, 'Next').click();
            }
            await openSubmitSheet(phone);
            await getButton(phone, 'Submit exam').click();
            await getButton(phone, 'Back').click();
            await expect(getHeading(phone, 'Your results')).toBeVisible();
            await getButton(phone, 'Back').click();
        },
    };

    await launchWithServer(phone, { path: '/', now: getNoon(0), settings: { onboarded: false } });
    for (let day = 0; day < EXAM_DAY; day++) {
        if (IS_FULL_RUN ? !BREAK_DAYS.includes(day) : SHORT_FORM_DAYS.includes(day)) {
            await test.step(`day ${day}`, async () => {
                await reopenApp(phone, getNoon(day));
                await eventsByDay[day]?.();
                gradeCount += await (IS_FULL_RUN ? followPlan(day) : runStudySession(phone, getButton(phone, 'Study')));
            });
        }
    }

    for (const device of [tablet, phone, tablet]) {
        await reopenApp(device, getNoon(EXAM_DAY) + 6 * HOUR_MS);
        await expect(device.getByText('Your exam is today', { exact: true })).toBeVisible();
        await openTab(device, 'Settings');
        await expect(getSyncStatus(device, 'Up to date')).toBeVisible();
    }
    const [phoneStore, tabletStore] = await Promise.all([phone, tablet].map(readSavedStore));
    expect((await phoneStore.readEntries()).filter(isReviewLog)).toHaveLength(gradeCount);
    expect(tabletStore.getProgress()).toEqual(phoneStore.getProgress());
});
