import * as fc from 'fast-check';
import { fsrs } from 'ts-fsrs';
import { expect, test } from 'vitest';
import { computeIntervalDays, computeRetrievability, nextMemory } from './fsrs';
import { GRADES } from './grade';

const reference = fsrs();

function expectAgreement(actual, expected) {
    expect(Math.abs(actual.stability / expected.stability - 1)).toBeLessThan(2e-5);
    expect(Math.abs(actual.difficulty / expected.difficulty - 1)).toBeLessThan(2e-5);
}

test.each(GRADES)('a first review with grade %i agrees with ts-fsrs', (grade) => {
    expectAgreement(nextMemory(null, 0, grade), reference.next_state(null, 0, grade));
});

test('any later review agrees with ts-fsrs', () => {
    const memories = fc.record({
        stability: fc.double({ min: 0.001, max: 36_500, noNaN: true }),
        difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
    });
    const elapsedDayCounts = fc.oneof(fc.nat(3), fc.nat(1000));
    fc.assert(
        fc.property(memories, elapsedDayCounts, fc.constantFrom(...GRADES), (memory, elapsedDays, grade) => {
            const retrievability = (1 + elapsedDays / (9 * memory.stability)) ** -1;
            expectAgreement(
                nextMemory(memory, elapsedDays, grade),
                reference.next_state(memory, elapsedDays, grade, retrievability),
            );
        }),
        { numRuns: 5000 },
    );
});

test('retrievability is 90% after as many days as the stability', () => {
    expect(computeRetrievability(10, 10)).toBeCloseTo(0.9, 12);
});

test('retrievability is 1 for a negative elapsed time', () => {
    expect(computeRetrievability(0.001, -1)).toBe(1);
});

test('the interval at retention 0.8 is 2.25 times the stability', () => {
    expect(computeIntervalDays(10, 0.8)).toBeCloseTo(22.5, 12);
});
