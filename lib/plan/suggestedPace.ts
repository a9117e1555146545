import { formatCount } from '../format/numbers';
import { NEW_PER_DAY_RANGE } from '../settings/settings';
import type { StudyData } from '../study/studyData';
import { computePace } from './pace';

export interface SuggestedPace {
    newPerDay: number;
    /** What that limit gets through, such as "all 187 cards". */
    coverage: string;
}

/** The lowest limit that covers every card; failing that, the core cards; failing that, the highest limit. */
export function suggestPace(data: StudyData, dayCount: number): SuggestedPace {
    const { core, all } = computePace(data, dayCount);
    if (all.requiredNewPerDay !== null) {
        return { newPerDay: all.requiredNewPerDay, coverage: `all ${formatCount(all.unseenCount, 'card')}` };
    }
    const coreCards = `the ${formatCount(core.unseenCount, 'core card')}`;
    return core.requiredNewPerDay === null
        ? { newPerDay: NEW_PER_DAY_RANGE.maximum, coverage: `only part of ${coreCards}` }
        : { newPerDay: core.requiredNewPerDay, coverage: `only ${coreCards}` };
}
