import { expect, test } from 'vitest';
import { createTestCatalog } from '../../test/support/testCatalog';
import { EMPTY_PROGRESS } from '../journal/progress';
import { filterCards, NO_FILTERS } from './cardFilters';

const catalog = createTestCatalog(2);
const progress = {
    ...EMPTY_PROGRESS,
    cardStates: new Map([
        ['1.1/0', { state: 'review', lapses: 3 }],
        ['1.1/1', { state: 'relearning', lapses: 4 }],
        ['2.1/0', { state: 'review', lapses: 0 }],
    ]),
    stars: new Map([
        ['1.1/0', { isSet: false }],
        ['1.2/0', { isSet: true }],
        ['2.1/0', { isSet: true }],
    ]),
    suspensions: new Map([['1.2/0', { isSet: true }]]),
};

function applyFilters(filters, isPro = true) {
    return filterCards(catalog.cards, { ...NO_FILTERS, ...filters }, { catalog, progress, isPro });
}

test.each([
    [{ domainId: '2.0' }, ['2.1/0', '2.1/1']],
    [{ stateName: 'new' }, ['1.2/0', '1.2/1', '2.1/1']],
    [{ stateName: 'review' }, ['1.1/0', '2.1/0']],
    [{ starred: true }, ['1.2/0', '2.1/0']],
    [{ suspended: true }, ['1.2/0']],
    [{ frequentLapses: true }, ['1.1/1']],
    [{ starred: true, stateName: 'review' }, ['2.1/0']],
])('%o keeps only its cards', (filters, expectedIds) => {
    expect(applyFilters(filters).cards.map((card) => card.id)).toEqual(expectedIds);
});

test('locked matches are counted and left out', () => {
    expect(applyFilters({ stateName: 'review' }, false)).toMatchObject({
        cards: [{ id: '1.1/0' }],
        activeCardIds: ['1.1/0'],
        lockedCount: 1,
    });
});

test('a suspended card is not offered to a session', () => {
    expect(applyFilters({ starred: true }).activeCardIds).toEqual(['2.1/0']);
});
