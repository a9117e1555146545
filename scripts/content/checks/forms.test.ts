import { describe, expect, it } from 'vitest';

import type { ItemSource } from '../sources';
import {
    createChoiceItem,
    createForm,
    createMatchItem,
    createOrderItem,
    createSelectItem,
    createSources,
    createTableItem,
    listMessages,
} from '../testing/fixtures';
import { checkForms } from './forms';

function repeatItem(item: ItemSource, count: number) {
    return Array.from({ length: count }, () => item);
}

function checkForm(items: ItemSource[], { free } = { free: false }) {
    return listMessages(checkForms(createSources({ forms: [createForm(items, { free })] })));
}

// Weights of 58% and 42% round to 12 and 8 of the fixture exam's 20 items.
const paidItems = [
    createMatchItem(),
    createOrderItem(),
    createTableItem(),
    createSelectItem(),
    createMatchItem(),
    ...repeatItem(createSelectItem(), 4),
    ...repeatItem(createChoiceItem(), 3),
    ...repeatItem(createChoiceItem({ objective: '2.1' }), 8),
];
const freeItems = [createMatchItem(), createOrderItem(), ...repeatItem(createChoiceItem(), 18)];

describe('checkForms', () => {
    it('accepts a paid form that follows the domain weights', () => {
        expect(checkForm(paidItems)).toEqual([]);
    });

    it.each([
        ['has 19 valid items; expected 20', paidItems.slice(0, -1)],
        ['has 13 valid items from domain 1.0; expected 12', paidItems.with(-1, createChoiceItem())],
        ['the first 5 items must be exercises', paidItems.with(4, createChoiceItem())],
        ['the first 5 items include no order exercise', paidItems.with(1, createMatchItem())],
        ['has 3 "choose two" items after the exercises; expected 4 to 6', paidItems.with(5, createChoiceItem())],
        ['an item after the first 5 must be a choice or "choose two" item', paidItems.with(9, createOrderItem())],
        ['id must start with "a-"', paidItems.with(9, createChoiceItem({ id: 'b-choice' }))],
    ])('reports: %s', (expectedMessage, items) => {
        expect(checkForm(items)).toContain(expectedMessage);
    });

    it('accepts a free form of 20 items from the free domain', () => {
        expect(checkForm(freeItems, { free: true })).toEqual([]);
    });

    it('rejects an item from a locked domain in a free form', () => {
        const items = freeItems.with(-1, createChoiceItem({ objective: '2.1' }));
        expect(checkForm(items, { free: true })).toContain('has 1 valid items from domain 2.0; expected 0');
    });
});
