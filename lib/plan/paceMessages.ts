import type { Catalog } from '../content/types';
import { countDaysUntilExam } from '../exam/countdown';
import { formatCount } from '../format/numbers';
import { NEW_PER_DAY_RANGE } from '../settings/settings';
import type { StudyData } from '../study/studyData';
import { sumBy } from '../util/math';
import { computePace, type Pace } from './pace';

export type PaceStatus = 'noDate' | 'examToday' | 'datePassed' | 'onTrack' | 'coreOnly' | 'behind';

export interface PaceSummary {
    status: PaceStatus;
    message: string;
}

/** Whether the current new-card limit covers the cards before the exam, and if not, which limit would. */
export function summarizePace(data: StudyData): PaceSummary {
    const daysUntilExam = countDaysUntilExam(data.settings.examDate, data.time.today);
    if (daysUntilExam === null) {
        return { status: 'noDate', message: 'Add your exam date to see whether this pace covers the cards in time.' };
    }
    if (daysUntilExam === 0) {
        return { status: 'examToday', message: 'Good luck today. There are no study days left to plan.' };
    }
    if (daysUntilExam < 0) {
        return { status: 'datePassed', message: 'Still studying? Choose a new exam date, or remove the old one.' };
    }
    const { status, message } = summarizeCoverage(computePace(data, daysUntilExam));
    return { status, message: data.isPro ? message : `${message} ${describeFreeScope(data.catalog)}` };
}

/** What a free user's figures cover. */
export function describeFreeScope(catalog: Catalog): string {
    const freeDomains = catalog.domains.filter((domain) => domain.free);
    const names = freeDomains.map((domain) => `Domain ${domain.order}`).join(' and ');
    return `This is ${names} only, ${sumBy(freeDomains, (domain) => domain.weight)}% of the exam.`;
}

/** Returns a phrase such as "leaves 100 cards unseen, but covers every core card". */
export function describeShortfall({ core, all }: Pace): string {
    const coreClause =
        core.unreachedCount === 0
            ? 'but covers every core card'
            : `including ${formatCount(core.unreachedCount, 'core card')}`;
    return `leaves ${formatCount(all.unreachedCount, 'card')} unseen, ${coreClause}`;
}

/** Names the limits that would cover the cards that `pace` leaves unseen. */
function describeRequiredPace({ core, all }: Pace): string {
    const coreLimit = core.unreachedCount > 0 ? core.requiredNewPerDay : null;
    if (all.requiredNewPerDay === null) {
        const coreClause = coreLimit === null ? '' : `, but ${coreLimit} would cover the core cards`;
        return `Even ${NEW_PER_DAY_RANGE.maximum} new cards a day would not finish${coreClause}.`;
    }
    const coreClause =
        coreLimit === null || coreLimit === all.requiredNewPerDay ? '' : `; the core cards take ${coreLimit}`;
    return `Finishing takes ${formatCount(all.requiredNewPerDay, 'new card')} a day${coreClause}.`;
}

function summarizeCoverage(pace: Pace): PaceSummary {
    const { core, all, spareDayCount } = pace;
    if (all.unseenCount === 0) {
        return { status: 'onTrack', message: 'You have seen every card. Keep up with your reviews until the exam.' };
    }
    if (spareDayCount !== null) {
        const message = `At this pace you will have seen every card ${formatCount(spareDayCount, 'day')} before the exam.`;
        return { status: 'onTrack', message };
    }
    return {
        status: core.unreachedCount === 0 ? 'coreOnly' : 'behind',
        message: `This pace will not finish in time. It ${describeShortfall(pace)}. ${describeRequiredPace(pace)}`,
    };
}
