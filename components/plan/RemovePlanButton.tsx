import type { ReactElement } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useSave } from '../../hooks/useSave';
import { removePlan } from '../../lib/plan/studyPlan';
import { Button } from '../ui/Button';

export function RemovePlanButton(): ReactElement {
    const store = useUserStore();
    const save = useSave();
    const showToast = useToast();

    async function saveRemoval(): Promise<void> {
        if (await save(removePlan(store))) {
            showToast('Plan removed. Your new-card limit and retention stay as they are.');
        }
    }

    return <Button variant="text" tone="negative" label="Remove plan" onPress={saveRemoval} />;
}
