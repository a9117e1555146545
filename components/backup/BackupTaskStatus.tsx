import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BackupTask, BackupTaskState } from '../../hooks/useBackup';
import { formatPercent } from '../../lib/format/numbers';
import { Banner } from '../ui/Banner';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const TASK_LABELS: Record<BackupTask, string> = {
    export: 'Preparing the backup',
    read: 'Checking the file',
    restore: 'Restoring',
};

interface BackupTaskStatusProps {
    taskState: BackupTaskState;
}

/** The progress of a running task, or the cause of its failure. */
export function BackupTaskStatus({ taskState }: BackupTaskStatusProps): ReactElement {
    if (taskState.status === 'failed') {
        return <Banner tone="negative" message={taskState.message} />;
    }
    const label = TASK_LABELS[taskState.task];
    return (
        <View style={layout.tightStack}>
            <View aria-hidden style={layout.spreadRow}>
                <Text tone="neutral" style={layout.shrink}>
                    {label}
                </Text>
                <Text tone="neutral">{formatPercent(taskState.ratio)}</Text>
            </View>
            <ProgressBar label={label} ratio={taskState.ratio} />
        </View>
    );
}
