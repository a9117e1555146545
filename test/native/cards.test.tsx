import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { launchApp, pressButton } from './support/launchApp';

async function launchAtSearch(options) {
    await launchApp(options);
    await fireEventAsync.press(await screen.findByRole('tab', { name: 'Search' }));
}

test('a search result opens the card’s history', async () => {
    await launchAtSearch({ reviewCount: 1200 });
    fireEvent.changeText(await screen.findByRole('searchbox'), 'online certificate status');
    fireEvent.press((await screen.findAllByRole('button', { name: /OCSP/ }))[0]);
    expect(await screen.findByText('Review history')).toBeOnTheScreen();
});

test('a report filed by long-press reaches the share sheet', async () => {
    const shareFile = jest.fn(async () => {});
    await launchAtSearch({ services: { files: { shareFile } } });
    fireEvent((await screen.findAllByRole('button', { name: /New$/ }))[0], 'longPress');
    await pressButton('Report');
    fireEvent.press(screen.getByRole('radio', { name: 'Typo' }));
    await pressButton('Save report');
    await pressButton('Share report');
    expect(shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ textParts: [expect.stringContaining('Reason: Typo')] }),
    );
});
