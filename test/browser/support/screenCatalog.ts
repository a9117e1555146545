import { getAnswerKey } from '../../../lib/exam/scoring';
import { saveReport } from '../../../lib/reports/reports';
import { formatStudyDay, getStudyDay } from '../../../lib/scheduling/studyDay';
import { bank } from '../../support/builtContent';
import { completeExam } from '../../support/examFixtures';
import { getButton } from './appDriver';
import { answerItem, exercises, paidForm } from './examDriver';
import { clickControl } from './inputDriver';
import { getQuizOptions } from './quizDriver';
import { chooseBackupFile } from './settingsDriver';

/** A paying candidate with some history, six weeks before the exam. */
const CANDIDATE = {
    path: '/',
    pro: true,
    reviewCount: 3000,
    settings: { examDate: formatStudyDay(getStudyDay(Date.now(), 0) + 41), reminderEnabled: true },
    prepare: async ({ store }) => {
        await completeExam(store, paidForm, (item, index) => (index % 4 === 0 ? [0] : getAnswerKey(item)));
        await saveReport(store, bank.cards[0], { reason: 'typo', note: 'A comma is missing.' });
    },
};

const NEW_USER = { pro: false, reviewCount: 0, settings: {}, prepare: undefined };
const NOT_ONBOARDED = { ...NEW_USER, settings: { onboarded: false } };

function pressControl(role, name) {
    return ({ page, activateControl }) =>
        activateControl(page.getByRole(role, { name: new RegExp(`^${name}`) }).first());
}

const pressButton = (name) => pressControl('button', name);
const pressTab = (name) => pressControl('tab', name);

function typeText(role, getText) {
    return (context) => context.page.getByRole(role).fill(getText(context));
}

const revealAnswer = [pressButton('Study'), pressButton('Show answer')];
const openCardMenu = [pressButton('Study'), pressButton('Card options')];
const startQuiz = [pressButton('Quiz'), pressButton('25 questions')];
const answerQuestion = [...startQuiz, ({ page, activateControl }) => activateControl(getQuizOptions(page).first())];
const openObjective = [pressTab('Domains'), pressButton('1.4 ')];
const openReferences = [pressTab('Domains'), pressButton('Reference')];
const openExam = [pressButton('Practice exam'), pressButton('Practice exam B')];
const startExam = [...openExam, pressButton('Start exam')];
const openResult = [pressButton('Practice exam'), pressButton('Practice exam A.*%')];
const openSignIn = [pressTab('Settings'), pressControl('switch', 'Sync across devices')];
const requestCode = [...openSignIn, typeText('textbox', ({ email }) => email), pressButton('Send code')];
const signIn = [
    ...requestCode,
    ({ page }) => getButton(page, 'Sign in').waitFor(),
    typeText('textbox', ({ mailCatcher, email }) => mailCatcher.getLatestCode(email)),
    pressButton('Sign in'),
];

function createExerciseScreens(type) {
    const exercise = exercises.find((candidate) => candidate.type === type);
    const options = { path: `/exercise/${exercise.id}` };
    const solveExercise = ({ page, activateControl }) => answerItem(page, exercise, { activateControl });
    return [
        [`exercise-${type}`, 'more to go', [], options],
        [
            `exercise-${type}-explained`,
            'Each part is explained',
            [solveExercise, pressButton('Check answers')],
            options,
        ],
    ];
}

/** Every screen and sheet: a name, text that identifies it, the steps that reach it, and changes to CANDIDATE. */
export const SCREENS = [
    ['onboarding-intro', 'Remember it on exam day', [], NOT_ONBOARDED],
    ['onboarding-unlock', 'Unlock the rest once', [pressButton('Next'), pressButton('Next')], NOT_ONBOARDED],
    ['onboarding-setup', 'The pace for this date', [pressButton('Skip'), pressButton('Add date')], NOT_ONBOARDED],
    ['home-new', 'Up first', [], NEW_USER],
    ['home', 'Needs work', []],
    ['study-prompt', 'New topic?', [pressButton('Study')], NEW_USER],
    ['study-answer', 'Again', revealAnswer],
    [
        'study-summary',
        'Cards reviewed',
        [...revealAnswer, pressButton('Good'), pressButton('Show answer'), pressButton('Done')],
    ],
    ['card-menu', 'Read the primer for', openCardMenu],
    ['report-form', 'Save report', [...openCardMenu, pressButton('Report'), pressControl('radio', 'Typo')]],
    ['quiz-length', 'Start a quiz', [pressButton('Quiz')]],
    ['quiz-question', '1 of 25', startQuiz],
    ['quiz-answer', /^(Correct|Incorrect)$/, answerQuestion],
    ['quiz-summary', 'of 1 correct', [...answerQuestion, pressButton('Next'), pressButton('Done')]],
    ['domains-free', 'Unlock all', [pressTab('Domains')], NEW_USER],
    ['domains', '2.1 Threat actors', [pressTab('Domains')]],
    ['objective', 'cards seen', openObjective],
    ['primer', 'Sources', [...openObjective, pressButton('Primer')]],
    ['reference-list', 'Reference sheets', openReferences],
    ['reference', 'TCP 22', [...openReferences, pressButton('Ports')]],
    ['paywall', 'Buy for', [pressTab('Domains'), pressButton('Unlock all')], NEW_USER],
    ['search', 'Online Certificate Status Protocol', [pressTab('Search'), typeText('searchbox', () => 'ocsp')]],
    ['search-filter', 'All domains', [pressTab('Search'), pressButton('Domain:')]],
    ['glossary', /^\d+ terms$/, [pressTab('Search'), pressControl('radio', 'Glossary')]],
    ['card-details', 'Review history', [], { path: `/card/${bank.cards[0].id}` }],
    ['progress-new', 'Readiness', [pressTab('Progress')], NEW_USER],
    ['progress', 'Readiness', [pressTab('Progress')]],
    ['chart-table', /^\d+ reviews$/, [pressTab('Progress'), pressButton('Reviews per day, as a table')]],
    ['plan-input', 'Your pace now', [pressButton('Exam plan')]],
    ['plan-proposal', 'Daily minutes', [pressButton('Exam plan'), pressButton('Make a plan')]],
    ['exam-list', 'Your results', [pressButton('Practice exam')]],
    ['exam-intro', 'How it works', openExam],
    ['exam-grid', 'Finish exam', [...startExam, pressButton('Flag for review'), pressButton('All questions')]],
    ['exam-question', '7 of 90', [...startExam, pressButton('All questions'), pressButton('Question 7,')]],
    ['exam-exit', 'Leave the exam?', [...startExam, pressButton('Exit')]],
    ['exam-submit', 'Submit the exam?', [...startExam, pressButton('Exit'), pressButton('Finish exam')]],
    ['exam-result', 'By domain and objective', openResult],
    ['exam-objectives', '1.4 Cryptography', [...openResult, pressButton('1 General Security Concepts')]],
    ['exam-review', /^Question \d+$/, [...openResult, pressButton('Missed questions')]],
    ...['match', 'order', 'select', 'table'].flatMap(createExerciseScreens),
    ['settings', 'independent study aid', [pressTab('Settings')]],
    ['reset', 'Reset progress?', [pressTab('Settings'), pressButton('Reset progress')]],
    ['reports', 'A comma is missing.', [pressTab('Settings'), pressButton('Card reports')]],
    ['privacy', 'Deleting your data', [pressTab('Settings'), pressButton('Privacy')]],
    ['backup', 'Keep your own copy', [pressTab('Settings'), pressButton('Backup')]],
    [
        'restore-preview',
        'Will be added',
        [({ page }) => chooseBackupFile(page, 'test/fixtures/backup-format-1.json')],
        { path: '/backup' },
    ],
    ['sign-in-email', 'How sync works', openSignIn],
    ['sign-in-code', 'Check your email', requestCode],
    ['settings-synced', 'Up to date', signIn],
    ['account', 'Signed in as', [...signIn, pressButton('Account')]],
    ['delete-account', 'Delete your account?', [...signIn, pressButton('Account'), pressButton('Delete account')]],
    ['locked', 'Domain 3 is locked', [], { ...NEW_USER, path: '/objective/3.1' }],
    ['not-found', 'Page not found', [], { path: '/nowhere' }],
].map(([name, text, steps, options]) => ({ name, text, steps, options: { ...CANDIDATE, ...options } }));

/** `fixtures` holds the page and the sync fixtures. `activateControl` presses one control. */
export async function openScreen({ text, steps, options }, fixtures, activateControl = clickControl) {
    const { page, launchWithServer } = fixtures;
    await launchWithServer(page, options);
    await page.addStyleTag({ content: '[data-testid="dev-panel"] { display: none !important; }' });
    for (const runStep of steps) {
        await runStep({ ...fixtures, activateControl });
    }
    await page.getByText(text).filter({ visible: true }).first().waitFor();
}
