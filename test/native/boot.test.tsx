import { screen } from '@testing-library/react-native';
import { GOOD } from '../../lib/scheduling/grade';
import { pressButton, readSavedStore, renderRegisteredApp } from './support/launchApp';

test('the release entry boots, onboards and saves a grade', async () => {
    await renderRegisteredApp(() => import('../../index'));
    await pressButton('Skip');
    await pressButton('Get started');
    await pressButton('Study');
    await pressButton('Show answer');
    await pressButton('Good, 10 minutes');
    await screen.findByRole('button', { name: 'Show answer' });

    expect(await (await readSavedStore()).readEntries()).toMatchObject([{ grade: GOOD, mode: 'flash' }]);
});
