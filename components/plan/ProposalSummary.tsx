import type { ReactElement } from 'react';
import { describeFreeScope } from '../../lib/plan/paceMessages';
import type { PlanProposal } from '../../lib/plan/planner';
import { describeFinalReview, describeHeavierDays, getProposalVerdict } from '../../lib/plan/proposalMessages';
import { MINUTES_PER_DAY_RANGE } from '../../lib/plan/studyPlan';
import type { StudyData } from '../../lib/study/studyData';
import { Banner } from '../ui/Banner';
import { ComparisonTable } from './ComparisonTable';

interface ProposalSummaryProps {
    data: StudyData;
    proposal: PlanProposal;
    onTryMinutes(minutesPerDay: number): void;
}

/** What the user needs to know before agreeing: whether the time is enough, the heavier days, and what changes. */
export function ProposalSummary({ data, proposal, onTryMinutes }: ProposalSummaryProps): ReactElement {
    const verdict = getProposalVerdict(proposal);
    const heavierDays = describeHeavierDays(proposal);
    const requiredMinutes = proposal.requiredMinutesPerDay;
    const retryAction =
        requiredMinutes !== null && requiredMinutes <= MINUTES_PER_DAY_RANGE.maximum
            ? { label: `Try ${requiredMinutes} minutes a day`, onPress: () => onTryMinutes(requiredMinutes) }
            : undefined;
    return (
        <>
            <Banner
                tone={verdict.isTimeEnough ? 'positive' : 'caution'}
                message={data.isPro ? verdict.message : `${verdict.message} ${describeFreeScope(data.catalog)}`}
                action={retryAction}
            />
            {heavierDays !== null && <Banner tone="info" message={heavierDays} />}
            <ComparisonTable
                current={proposal.current}
                proposed={proposal.proposed}
                footnote={`Times and recall are estimates. ${describeFinalReview(proposal) ?? ''}`.trim()}
            />
        </>
    );
}
