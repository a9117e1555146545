import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { BackupTaskState } from '../../hooks/useBackup';
import { useProgress } from '../../hooks/useStudyData';
import { formatNumber } from '../../lib/format/numbers';
import { sumBy } from '../../lib/util/math';
import { Button } from '../ui/Button';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { BackupTaskStatus } from './BackupTaskStatus';

interface BackupOverviewProps {
    taskState: BackupTaskState | null;
    onExport(): void;
    onChooseFile(): void;
}

export function BackupOverview({ taskState, onExport, onChooseFile }: BackupOverviewProps): ReactElement {
    const { activityByDay } = useProgress();
    const reviewCount = sumBy([...activityByDay.values()], (activity) => activity.reviews);
    const isRunning = taskState?.status === 'running';
    return (
        <Screen header={<TitleBar title="Backup" />}>
            <Panel title="Keep your own copy">
                <MetricRow>
                    <Metric value={formatNumber(reviewCount)} label="Reviews" />
                    <Metric value={formatNumber(activityByDay.size)} label="Days studied" />
                </MetricRow>
                <Text tone="neutral">
                    One file holds your progress, study settings and card reports. It needs no account, and it does not
                    include a purchase.
                </Text>
                <Button icon={Share} label="Export backup" disabled={isRunning} onPress={onExport} />
                {taskState?.task === 'export' && <BackupTaskStatus taskState={taskState} />}
            </Panel>
            <Panel title="Restore from a file">
                <Text tone="neutral">
                    Restoring adds what this device is missing and deletes nothing. You see the changes first.
                </Text>
                {taskState?.task === 'read' && <BackupTaskStatus taskState={taskState} />}
                <Button
                    variant="outlined"
                    icon={FolderOpen}
                    label="Choose a file"
                    disabled={isRunning}
                    onPress={onChooseFile}
                />
            </Panel>
        </Screen>
    );
}
