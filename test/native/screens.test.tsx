import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { formatStudyDay, getStudyDay } from '../../lib/scheduling/studyDay';
import { bank, readBuiltContent } from '../support/builtContent';
import { completeExam } from '../support/examFixtures';
import { launchApp, pressButton } from './support/launchApp';

const form = readBuiltContent('exams')[0];
const exercises = readBuiltContent('exercises');
const exerciseRoutes = ['match', 'order', 'select', 'table']
    .map((type) => exercises.find((exercise) => exercise.type === type))
    .map(({ id, title }) => [`/exercise/${id}`, title]);

async function openRoute(path, options = {}) {
    let resultId;
    await launchApp({
        pro: true,
        reviewCount: 300,
        settings: { examDate: formatStudyDay(getStudyDay(Date.now(), 0) + 20) },
        prepare: async ({ store }) => void (resultId = await completeExam(store, form)),
        ...options,
    });
    await act(async () => router.navigate(path.replace(':result', resultId)));
}

test.each([
    ['/domains', '2.1 Threat actors'],
    ['/objective/1.4', 'Hands-on exercises'],
    ['/primer/1.4', 'Primer'],
    ['/reference/ports', 'Ports and protocols'],
    ['/search', 'Study first 100'],
    [`/card/${bank.cards[0].id}`, 'Review history'],
    ['/quiz', '1 of 10'],
    ['/progress', 'Readiness'],
    ['/plan', 'Your pace now'],
    ['/exams', 'Your results'],
    ['/exam-result/:result', 'By domain and objective'],
    ['/exam-review/:result', 'Question 1'],
    ...exerciseRoutes,
    ['/settings', 'Reset progress'],
    ['/backup', 'Export backup'],
    ['/reports', 'No reports'],
    ['/privacy', 'No tracking'],
    ['/nowhere', 'Page not found'],
])('%s renders', async (path, text) => {
    await openRoute(path);
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('/paywall renders', async () => {
    await openRoute('/paywall', { pro: false });
    expect(await screen.findByText('Domains you unlock')).toBeOnTheScreen();
});

test('an exam starts', async () => {
    await openRoute(`/exam/${form.id}`);
    await pressButton('Start retake');
    expect(await screen.findByText('1 of 90')).toBeOnTheScreen();
});

test('a plan is proposed', async () => {
    await openRoute('/plan');
    await pressButton('Make a plan');
    expect(await screen.findByText('Daily minutes')).toBeOnTheScreen();
});

test.each([
    ['/progress', 'Readiness', 'Bar chart: Reviews per day'],
    [`/card/${bank.cards[0].id}`, 'Review history', 'Line chart: chance of recall over time'],
])('%s draws its chart once it has a size', async (path, text, chartLabel) => {
    await openRoute(path);
    await screen.findByText(text);
    const layoutEvent = { nativeEvent: { layout: { width: 320, height: 180 } } };
    await act(async () => screen.getAllByTestId('chart-frame')[0].props.onLayout(layoutEvent));
    expect(await screen.findByLabelText(chartLabel)).toBeOnTheScreen();
});
