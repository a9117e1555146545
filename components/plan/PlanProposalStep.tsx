import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, useCallback, type ReactElement } from 'react';
import { useSlicedTask, type SlicedTask } from '../../hooks/useSlicedTask';
import { proposePlan, type PlanProposal, type PlanRequest } from '../../lib/plan/planner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';
import { ApplyPlanButton } from './ApplyPlanButton';
import { PlanHeader } from './PlanHeader';
import { ProposalCharts } from './ProposalCharts';
import { ProposalSummary } from './ProposalSummary';

interface PlanProposalStepProps {
    request: PlanRequest;
    onBack(): void;
    onTryMinutes(minutesPerDay: number): void;
}

/** Works out a plan and shows what it changes. Nothing is saved until it is applied. */
export const PlanProposalStep = memo(function PlanProposalStep({
    request,
    onBack,
    onTryMinutes,
}: PlanProposalStepProps): ReactElement {
    const runPlanner = useCallback<SlicedTask<PlanProposal>>(
        (yieldIfNeeded, reportProgress) => proposePlan(request, yieldIfNeeded, reportProgress),
        [request],
    );
    const { result: proposal, progressRatio } = useSlicedTask(runPlanner);

    const footer = (
        <DoubleTapGuard>
            <ButtonRow>
                <Button variant="outlined" label="Change time" onPress={onBack} />
                <ApplyPlanButton proposal={proposal} />
            </ButtonRow>
        </DoubleTapGuard>
    );
    return (
        <Screen header={<PlanHeader stepNumber={2} onBack={onBack} />} footer={footer}>
            {proposal ? (
                <>
                    <ProposalSummary data={request.data} proposal={proposal} onTryMinutes={onTryMinutes} />
                    <ProposalCharts proposal={proposal} />
                </>
            ) : (
                <StatusMessage
                    icon={CalendarClock}
                    title="Working out your plan"
                    message="Trying different paces on your own cards."
                >
                    <ProgressBar label="Planning progress" ratio={progressRatio} />
                </StatusMessage>
            )}
        </Screen>
    );
});
