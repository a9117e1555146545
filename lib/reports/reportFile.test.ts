import { expect, test } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { TEST_START_TIME } from '../../test/support/testClock';
import { createReportFile } from './reportFile';

const catalog = createTestCatalog(1);
const bank = { ...catalog, cards: catalog.cards.map((card) => ({ ...card, prompt: `Prompt of ${card.id}` })) };

function createReport(cardId) {
    return {
        id: 'report',
        cardId,
        reason: 'ambiguous',
        note: 'Two fit.',
        createdAt: TEST_START_TIME,
        contentVersion: 2,
    };
}

test('the file holds what an editor needs to find and fix the card', () => {
    expect(
        createReportFile([createReport('1.1/0')], bank, false)
            .textParts.join('')
            .split('\n'),
    ).toEqual([
        'Saltdeck card report',
        'Card: 1.1 · Prompt of 1.1/0',
        'Reason: Ambiguous',
        'Note: Two fit.',
        'Card ID: 1.1/0',
        'Content version: 2',
        'Created: 2027-03-01T12:00:00.000Z',
        '',
    ]);
});

test('a paid card’s prompt is shared only while it is unlocked', () => {
    const reports = [createReport('2.1/0')];
    expect(createReportFile(reports, bank, true).textParts.join('')).toContain('Prompt of 2.1/0');
    expect(createReportFile(reports, bank, false).textParts.join('')).not.toContain('Prompt of 2.1/0');
});

test('a report of a removed card can still be shared', () => {
    expect(createReportFile([createReport('removed')], bank, true).textParts.join('')).toContain('Card ID: removed');
});
