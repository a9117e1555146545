import { useRef, type ReactElement } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useSave } from '../../hooks/useSave';
import { formatCount, formatPercent } from '../../lib/format/numbers';
import type { PlanProposal } from '../../lib/plan/planner';
import { applyPlan } from '../../lib/plan/studyPlan';
import { navigateBack } from '../shell/navigation';
import { Button } from '../ui/Button';

interface ApplyPlanButtonProps {
    /** Undefined while the planner runs. */
    proposal: PlanProposal | undefined;
}

export function ApplyPlanButton({ proposal }: ApplyPlanButtonProps): ReactElement {
    const store = useUserStore();
    const save = useSave();
    const showToast = useToast();
    // A ref, because drawing a busy state would take longer than the save.
    const isSaving = useRef(false);

    async function applyProposal({ plan, proposed: { settings } }: PlanProposal): Promise<void> {
        if (isSaving.current) {
            return;
        }
        isSaving.current = true;
        if (await save(applyPlan(store, plan, settings))) {
            const newCards = formatCount(settings.newPerDay, 'new card');
            showToast(`Plan applied: ${newCards} a day at ${formatPercent(settings.desiredRetention)} retention.`);
            navigateBack();
        } else {
            isSaving.current = false;
        }
    }

    return <Button label="Apply plan" disabled={!proposal} onPress={proposal && (() => applyProposal(proposal))} />;
}
