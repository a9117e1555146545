import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import type { BackupTaskState } from '../../hooks/useBackup';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import type { RestorePreview } from '../../lib/backup/backupActions';
import { formatTimestamp } from '../../lib/format/dates';
import { navigateBack } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StatusScreen } from '../ui/StatusScreen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { AdditionsGroup } from './AdditionsGroup';
import { BackupTaskStatus } from './BackupTaskStatus';
import { SettingsChangesGroup } from './SettingsChangesGroup';

interface RestorePreviewScreenProps {
    preview: RestorePreview;
    taskState: BackupTaskState | null;
    onConfirm(includeSettings: boolean): void;
    onClose(): void;
}

export function RestorePreviewScreen({
    preview,
    taskState,
    onConfirm,
    onClose,
}: RestorePreviewScreenProps): ReactElement {
    const [includeSettings, setIncludeSettings] = useState(true);
    const isRunning = taskState?.status === 'running';
    const hasAdditions = preview.reviewCount + preview.eventCount + preview.reportCount > 0;
    useHardwareBack(isRunning ? undefined : onClose);

    if (!hasAdditions && preview.settingsFields.length === 0) {
        return (
            <StatusScreen
                icon={CircleCheck}
                title="Nothing to restore"
                message="This device already has everything in the backup."
            >
                <Button label="Done" onPress={onClose} />
            </StatusScreen>
        );
    }
    const header = (
        <TitleBar title="Restore backup" dismissIcon="close" onDismiss={isRunning ? navigateBack : onClose} />
    );
    const footer = (
        <>
            {taskState && <BackupTaskStatus taskState={taskState} />}
            <Button
                label="Restore"
                disabled={isRunning || !(hasAdditions || includeSettings)}
                onPress={() => onConfirm(includeSettings)}
            />
        </>
    );
    return (
        <Screen header={header} footer={footer}>
            <Text tone="neutral">{`Exported ${formatTimestamp(preview.exportedAt)}`}</Text>
            <AdditionsGroup preview={preview} />
            <SettingsChangesGroup
                preview={preview}
                isIncluded={includeSettings}
                disabled={isRunning}
                onChange={setIncludeSettings}
            />
        </Screen>
    );
}
