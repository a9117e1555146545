import { screen } from '@testing-library/react-native';
import { readBuiltContent } from '../support/builtContent';
import { startAnsweredSitting } from '../support/examFixtures';
import { launchApp, pressButton } from './support/launchApp';

const form = readBuiltContent('exams').find(({ free }) => !free);

/** The exercises of every type, then one multiple-choice question. */
const openingItems = form.items.slice(0, form.items.findIndex((item) => item.type === 'choice') + 1);

test('an exam draws every item type and is submitted to its result', async () => {
    await launchApp({ pro: true, prepare: ({ store }) => startAnsweredSitting(store, form) });
    await pressButton('Practice exam');
    await pressButton('Resume');
    for (const item of openingItems) {
        await screen.findByText(item.prompt);
        await pressButton('Next');
    }
    await pressButton('All questions');
    await pressButton('Finish exam');
    await pressButton('Submit exam');

    expect(await screen.findByLabelText('Score: 100%')).toBeOnTheScreen();
});
