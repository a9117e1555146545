import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchApp, pressButton, pressHardwareBack } from './support/launchApp';

async function startQuiz() {
    await launchApp();
    await pressButton('Quiz');
    await pressButton('10 questions');
    return within(await screen.findByLabelText('Options')).getAllByRole('button');
}

test('Back leaves a quiz that has no answer', async () => {
    await startQuiz();
    pressHardwareBack();
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('after an answer, Back shows the summary before it leaves', async () => {
    const [firstOption] = await startQuiz();
    fireEvent.press(firstOption);
    await screen.findByTestId('option-correct');

    pressHardwareBack();
    expect(await screen.findByRole('heading', { name: /of 1 correct/ })).toBeOnTheScreen();
    pressHardwareBack();
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
