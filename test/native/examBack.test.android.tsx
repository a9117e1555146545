import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressHardwareBack } from './support/launchApp';

test('Back during an exam asks first, and the exam can then be resumed', async () => {
    await launchApp();
    await pressButton('Practice exam');
    await pressButton(/Free/);
    await pressButton('Start exam');
    await screen.findByRole('button', { name: 'Exit' });

    pressHardwareBack();
    await pressButton('Leave for now');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
