import { expect, test } from 'vitest';
import { fillBlank, moveStepUp, toggleIndex } from './responses';

test('toggling an absent index appends it', () => {
    expect(toggleIndex([2], 0)).toEqual([2, 0]);
});

test('toggling a present index removes it and keeps the order of the rest', () => {
    expect(toggleIndex([2, 0, 1], 0)).toEqual([2, 1]);
});

test('a step moves up by one position', () => {
    expect(moveStepUp([3, 2, 0, 1], 0)).toEqual([3, 0, 2, 1]);
});

test('the first step cannot move up', () => {
    expect(moveStepUp([3, 2], 3)).toEqual([3, 2]);
});

test('filling a later blank leaves the skipped ones null', () => {
    expect(fillBlank([0], 3, 2)).toEqual([0, null, null, 2]);
});

test('filling a blank again replaces only its value', () => {
    expect(fillBlank([0, 1, 2], 1, 0)).toEqual([0, 0, 2]);
});
