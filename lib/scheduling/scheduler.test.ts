import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../util/time';
import { AGAIN, EASY, GOOD, GRADES, HARD } from './grade';
import { scheduleReview } from './scheduler';

const NOON = Date.parse('2027-03-01T12:00:00Z');

function createReview(grade, overrides = {}) {
    return { cardId: 'card', grade, reviewedAt: NOON, utcOffsetMinutes: 0, desiredRetention: 0.9, ...overrides };
}

function applyGrades(grades) {
    return grades.reduce((cardState, grade) => scheduleReview(cardState, createReview(grade)), undefined);
}

const PRIOR_GRADES = { new: [], 'step 1': [AGAIN], 'step 2': [GOOD], review: [EASY], relearning: [EASY, AGAIN] };

test.each([
    ['new', AGAIN, 'learning', 1],
    ['new', HARD, 'learning', 6],
    ['new', GOOD, 'learning', 10],
    ['step 1', GOOD, 'learning', 10],
    ['step 2', AGAIN, 'learning', 1],
    ['step 2', HARD, 'learning', 10],
    ['review', AGAIN, 'relearning', 10],
    ['relearning', AGAIN, 'relearning', 10],
    ['relearning', HARD, 'relearning', 15],
])('a %s card with grade %i is %s and due in %i minutes', (start, grade, state, minutes) => {
    expect(applyGrades([...PRIOR_GRADES[start], grade])).toMatchObject({ state, due: NOON + minutes * MINUTE_MS });
});

test.each([
    ['new', EASY],
    ['step 2', GOOD],
    ['step 2', EASY],
    ['review', HARD],
    ['relearning', GOOD],
    ['relearning', EASY],
])('a %s card with grade %i is in review', (start, grade) => {
    expect(applyGrades([...PRIOR_GRADES[start], grade]).state).toBe('review');
});

test('Again on a review card counts one lapse', () => {
    expect(applyGrades([EASY, AGAIN]).lapses).toBe(1);
});

test.each(['new', 'step 1', 'step 2', 'relearning'])('Again on a %s card counts no lapse', (start) => {
    const lapsesBefore = applyGrades(PRIOR_GRADES[start])?.lapses ?? 0;
    expect(applyGrades([...PRIOR_GRADES[start], AGAIN]).lapses).toBe(lapsesBefore);
});

test('a review card falls due at 04:00 in the offset of its log', () => {
    const cardState = scheduleReview(undefined, createReview(EASY, { utcOffsetMinutes: -300 }), () => 0.5);
    expect(cardState.due).toBe(Date.parse('2027-03-09T04:00:00-05:00'));
});

test.each([
    [0, 95],
    [0.5, 100],
    [0.9999, 105],
])('a fuzz draw of %d turns 100 days into %i', (draw, expectedDays) => {
    const previous = { ...applyGrades([EASY]), stability: 100 };
    expect(scheduleReview(previous, createReview(HARD), () => draw).scheduledDays).toBe(expectedDays);
});

test('an interval under 3 days is not fuzzed', () => {
    const previous = { ...applyGrades([EASY]), stability: 2.45 };
    expect(scheduleReview(previous, createReview(HARD), () => 0.9999).scheduledDays).toBe(2);
});

test('the default fuzz spreads equal cards over the whole range', () => {
    const previous = { ...applyGrades([EASY]), stability: 100 };
    const intervals = Array.from(
        { length: 300 },
        (_, index) => scheduleReview(previous, createReview(HARD, { cardId: `card-${index}` })).scheduledDays,
    );
    expect(new Set(intervals).size).toBe(11);
});

test('1 <= Hard <= Good <= Easy <= 365 for any memory, retention and fuzz', () => {
    const inputs = fc.record({
        stability: fc.double({ min: 0.001, max: 36_500, noNaN: true }),
        difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
        desiredRetention: fc.double({ min: 0.8, max: 0.97, noNaN: true }),
        elapsedDays: fc.oneof(fc.nat(3), fc.nat(800)),
        draw: fc.nat(999).map((value) => value / 1000),
    });
    fc.assert(
        fc.property(inputs, ({ stability, difficulty, desiredRetention, elapsedDays, draw }) => {
            const previous = { ...applyGrades([EASY]), stability, difficulty };
            const overrides = { desiredRetention, reviewedAt: NOON + elapsedDays * DAY_MS };
            const intervals = [HARD, GOOD, EASY].map(
                (grade) => scheduleReview(previous, createReview(grade, overrides), () => draw).scheduledDays,
            );
            const bounded = [1, ...intervals, 365];
            expect(bounded).toEqual([...bounded].sort((left, right) => left - right));
        }),
        { numRuns: 3000 },
    );
});

test('a card is due after its review under any sequence of time zones', () => {
    const steps = fc.array(
        fc.tuple(fc.constantFrom(...GRADES), fc.nat(3 * DAY_MS), fc.integer({ min: -720, max: 840 })),
    );
    fc.assert(
        fc.property(steps, (reviews) => {
            let cardState;
            let reviewedAt = NOON;
            for (const [grade, gapMs, utcOffsetMinutes] of reviews) {
                reviewedAt += gapMs;
                cardState = scheduleReview(cardState, createReview(grade, { reviewedAt, utcOffsetMinutes }));
                expect(cardState.due).toBeGreaterThan(reviewedAt);
            }
        }),
    );
});
