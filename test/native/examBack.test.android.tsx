import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { launchApp, pressButton } from './support/launchApp';

test('Back during an exam asks first, and the exam can then be resumed', async () => {
    await launchApp();
    await pressButton('Practice exam');
    await pressButton(/Free/);
    await pressButton('Start exam');
    await screen.findByRole('button', { name: 'Exit' });

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await pressButton('Leave for now');

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
