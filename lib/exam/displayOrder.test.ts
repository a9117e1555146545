import { expect, test } from 'vitest';
import { choiceItem, orderItem } from '../../test/support/examFixtures';
import { createRange } from '../util/collections';
import { getOptionOrder, getStepOrder } from './displayOrder';

const SEEDS = createRange(1000);

test('the same seed gives the same order', () => {
    expect(getOptionOrder({ ...choiceItem }, 5)).toEqual(getOptionOrder(choiceItem, 5));
});

test('seeds reach all 24 orders of four options', () => {
    expect(new Set(SEEDS.map((seed) => getOptionOrder(choiceItem, seed).join())).size).toBe(24);
});

test('steps start in every order except the correct one', () => {
    const orders = new Set(SEEDS.map((seed) => getStepOrder(orderItem, seed).join()));
    expect(orders.size).toBe(23);
    expect(orders).not.toContain('0,1,2,3');
});
