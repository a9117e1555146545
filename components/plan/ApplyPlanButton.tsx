import { useState, type ReactElement } from 'react';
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
    const [isSaving, setIsSaving] = useState(false);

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

    return (
        <Button
            label="Apply plan"
            disabled={!proposal}
            busy={isSaving}
            onPress={proposal && (() => applyProposal(proposal))}
        />
    );
}
