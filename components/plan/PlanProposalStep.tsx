import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useCallback, useState, type ReactElement } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useSave } from '../../hooks/useSave';
import { useSlicedTask, type SlicedTask } from '../../hooks/useSlicedTask';
import { formatCount, formatPercent } from '../../lib/format/numbers';
import { proposePlan, type PlanProposal, type PlanRequest } from '../../lib/plan/planner';
import { applyPlan } from '../../lib/plan/studyPlan';
import { navigateBack } from '../shell/navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';
import { PlanHeader } from './PlanHeader';
import { ProposalCharts } from './ProposalCharts';
import { ProposalSummary } from './ProposalSummary';

interface PlanProposalStepProps {
    request: PlanRequest;
    onBack(): void;
    onTryMinutes(minutesPerDay: number): void;
}

/** Works out a plan and shows what it changes. Nothing is saved until it is applied. */
export function PlanProposalStep({ request, onBack, onTryMinutes }: PlanProposalStepProps): ReactElement {
    const store = useUserStore();
    const save = useSave();
    const showToast = useToast();
    const [isSaving, setIsSaving] = useState(false);
    const runPlanner = useCallback<SlicedTask<PlanProposal>>(
        (yieldIfNeeded, reportProgress) => proposePlan(request, yieldIfNeeded, reportProgress),
        [request],
    );
    const { result: proposal, progressRatio } = useSlicedTask(runPlanner);

    async function applyProposal({ plan, proposed: { settings } }: PlanProposal): Promise<void> {
        setIsSaving(true);
        if (await save(applyPlan(store, plan, settings))) {
            const newCards = formatCount(settings.newPerDay, 'new card');
            showToast(`Plan applied: ${newCards} a day at ${formatPercent(settings.desiredRetention)} retention.`);
            navigateBack();
        } else {
            setIsSaving(false);
        }
    }

    const footer = (
        <DoubleTapGuard>
            <ButtonRow>
                <Button variant="outlined" label="Change time" onPress={onBack} />
                <Button
                    label="Apply plan"
                    disabled={!proposal}
                    busy={isSaving}
                    onPress={proposal && (() => applyProposal(proposal))}
                />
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
}
