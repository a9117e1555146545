import { useState, type ReactElement } from 'react';
import { useSetting } from '../../hooks/useRecord';
import { useResetProgress } from '../../hooks/useResetProgress';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Input } from '../ui/Input';

const CONFIRMATION_WORD = 'RESET';

interface ResetSheetProps {
    onClose(): void;
}

export function ResetSheet({ onClose }: ResetSheetProps): ReactElement {
    const { resetsAllDevices, resetProgress } = useResetProgress();
    const isSyncEnabled = useSetting('syncEnabled');
    const [typedText, setTypedText] = useState('');
    const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
    const isConfirmed = typedText.trim() === CONFIRMATION_WORD;
    const hasWrongCase = !isConfirmed && typedText.trim().toUpperCase() === CONFIRMATION_WORD;

    async function runReset(): Promise<void> {
        setStatus('running');
        try {
            await resetProgress();
            onClose();
        } catch {
            setStatus('failed');
        }
    }

    function handleCancel(): void {
        // A running reset cannot be stopped, so closing the sheet would wrongly suggest that it was.
        if (status !== 'running') {
            onClose();
        }
    }

    return (
        <ConfirmSheet
            destructive
            title="Reset progress?"
            message="This deletes your reviews, streak, exam results, reports and settings. It cannot be undone. A purchase is kept."
            confirmLabel={resetsAllDevices ? 'Reset every device' : 'Reset this device'}
            confirmDisabled={!isConfirmed}
            busy={status === 'running'}
            onConfirm={runReset}
            onCancel={handleCancel}
        >
            {resetsAllDevices && (
                <Banner
                    tone="caution"
                    message={
                        isSyncEnabled
                            ? 'You are signed in, so every device on your account is reset.'
                            : 'You are signed in with sync off. Your other devices are reset when you turn it on again. To reset only this device, sign out first.'
                    }
                />
            )}
            <Input
                label={`Type ${CONFIRMATION_WORD} to confirm`}
                error={hasWrongCase ? 'Use capital letters.' : undefined}
                value={typedText}
                onChangeText={setTypedText}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
            />
            {status === 'failed' && <Banner tone="negative" message="The reset did not finish. Try again." />}
        </ConfirmSheet>
    );
}
