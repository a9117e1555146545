import { describe, expect, it } from 'vitest';
import { createPlanData } from '../../test/support/planFixtures';
import { suggestPace } from './suggestedPace';

describe('suggestPace', () => {
    it.each([
        [10, 30, 'all 300 cards'],
        [2, 75, 'only the 150 core cards'],
        [1, 100, 'only part of the 150 core cards'],
    ])('with %i days, suggests %i a day for %s', (dayCount, newPerDay, coverage) => {
        expect(suggestPace(createPlanData({ coreCount: 150 }), dayCount)).toEqual({ newPerDay, coverage });
    });
});
