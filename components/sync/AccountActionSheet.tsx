import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useSyncAction } from '../../hooks/useSyncAction';
import { returnToTab } from '../shell/navigation';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FailureBanner } from './FailureBanner';

interface AccountActionSheetProps {
    title: string;
    message: string;
    confirmLabel: string;
    successMessage: string;
    destructive?: boolean;
    action(): Promise<void>;
    onClose(): void;
}

/** Confirms an action that ends the session, then returns to Settings. A failure stays in the sheet for a retry. */
export function AccountActionSheet({
    successMessage,
    action,
    onClose,
    ...sheet
}: AccountActionSheetProps): ReactElement {
    const showToast = useToast();
    const { isBusy, failure, runAction } = useSyncAction();

    async function completeAction(): Promise<void> {
        await action();
        onClose();
        showToast(successMessage);
        returnToTab('/settings');
    }

    return (
        <ConfirmSheet {...sheet} busy={isBusy} onConfirm={() => runAction(completeAction)} onCancel={onClose}>
            <FailureBanner failure={failure} />
            {failure === 'unauthorized' && (
                <Button variant="outlined" label="Sign in again" onPress={() => router.replace('/sign-in')} />
            )}
        </ConfirmSheet>
    );
}
