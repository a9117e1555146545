import { expect, test } from 'vitest';
import { createPlanData, createReviewState } from '../../test/support/planFixtures';
import { getCaughtUpMessage } from './caughtUpMessage';

test.each([0, -60])(
    'a card scheduled 2 days ahead at UTC keeps its day at an offset of %d minutes',
    (utcOffsetMinutes) => {
        const data = createPlanData({ cardStates: [createReviewState({ dueInDays: 2 })] });
        expect(getCaughtUpMessage({ ...data, time: { ...data.time, utcOffsetMinutes } })).toBe(
            '1 card returns in 2 days.',
        );
    },
);
