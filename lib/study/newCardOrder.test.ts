import { expect, test } from 'vitest';
import { bank } from '../../test/support/builtContent';
import { getNewCardOrder } from './newCardOrder';

const order = getNewCardOrder(bank);
const coreCount = bank.cards.filter((card) => card.core).length;

test('every card appears once', () => {
    expect(order.map((card) => card.id).sort()).toEqual(bank.cards.map((card) => card.id).sort());
});

test('core cards come before all others', () => {
    expect(order.findIndex((card) => !card.core)).toBe(coreCount);
});

test('core cards follow the syllabus, with concepts before scenarios', () => {
    const sortKeys = order
        .filter((card) => card.core && card.kind !== 'acronym')
        .map((card) => `${card.objectiveId} ${card.kind}`);
    expect(sortKeys).toEqual([...sortKeys].sort());
});

test('the next 100 cards are shared among the domains by exam weight', () => {
    const cards = order.slice(coreCount, coreCount + 100);
    const counts = bank.domains.map((domain) => cards.filter((card) => card.objectiveId[0] === domain.id[0]).length);
    expect(counts).toEqual(bank.domains.map((domain) => domain.weight));
});
