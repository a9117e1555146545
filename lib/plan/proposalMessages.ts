import { formatDuration } from '../format/durations';
import { formatDayLabel } from '../format/studyDays';
import { NEW_PER_DAY_RANGE } from '../settings/settings';
import { MINUTE_MS } from '../util/time';
import { describeShortfall } from './paceMessages';
import type { PlanProposal } from './planner';
import type { StudyPlan } from './studyPlan';

export interface ProposalVerdict {
    isTimeEnough: boolean;
    message: string;
}

export function getProposalVerdict(proposal: PlanProposal): ProposalVerdict {
    const { plan, proposed, isOverBudget, requiredMinutesPerDay } = proposal;
    const dailyTime = `${plan.minutesPerDay} minutes a day`;
    if (isOverBudget) {
        const reviewTime = formatDuration(proposed.meanDailyMs);
        const message = `${dailyTime} is not enough. Your reviews alone take about ${reviewTime} a day, so this plan adds no new cards.`;
        return { isTimeEnough: false, message };
    }
    const usesCarryOver = exceedsDailyTime(proposed.meanDailyMs, plan);
    const availableTime = usesCarryOver ? `${dailyTime}, plus the time left over from earlier days,` : dailyTime;
    if (proposed.pace.all.unreachedCount === 0) {
        return { isTimeEnough: true, message: `${availableTime} is enough to cover every card before your exam.` };
    }
    const cause =
        requiredMinutesPerDay === null
            ? `There are not enough days left, even at ${NEW_PER_DAY_RANGE.maximum} new cards a day.`
            : `${availableTime} is not enough: covering every card takes about ${requiredMinutesPerDay}.`;
    return { isTimeEnough: false, message: `${cause} This plan ${describeShortfall(proposed.pace)}.` };
}

/** The days that take longer than the user gave; null if there are none. */
export function describeHeavierDays({ plan, proposed }: PlanProposal): string | null {
    const heavierDays = proposed.days
        .map(({ durationMs }, dayOffset) => ({ durationMs, day: plan.startDay + dayOffset }))
        .filter(({ durationMs }) => exceedsDailyTime(durationMs, plan));
    if (heavierDays.length === 0) {
        return null;
    }
    const longest = heavierDays.reduce((best, entry) => (entry.durationMs > best.durationMs ? entry : best));
    const longestDay = `about ${formatDuration(longest.durationMs)} on ${formatDayLabel(longest.day, 'date')}`;
    if (heavierDays.length === 1) {
        return `One day runs over ${plan.minutesPerDay} minutes: ${longestDay}.`;
    }
    const firstDate = formatDayLabel(heavierDays[0].day, 'date');
    return `${heavierDays.length} days run over ${plan.minutesPerDay} minutes, the first on ${firstDate}. The longest takes ${longestDay}.`;
}

/** When the plan's extra sessions start; null if it has no time or no need for them. */
export function describeFinalReview({ plan, proposed }: PlanProposal): string | null {
    const firstDayOffset = proposed.days.findIndex((day) => day.finalReviewMs > 0);
    if (firstDayOffset < 0) {
        return null;
    }
    const firstDate = formatDayLabel(plan.startDay + firstDayOffset, 'date');
    return `From about ${firstDate}, the plan includes a final review of your weakest cards. Home offers it once your due cards are done.`;
}

/** Compares whole minutes, as they are shown. */
function exceedsDailyTime(durationMs: number, plan: StudyPlan): boolean {
    return Math.round(durationMs / MINUTE_MS) > plan.minutesPerDay;
}
