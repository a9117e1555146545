import { memo, type ReactElement } from 'react';
import { formatDuration } from '../../lib/format/durations';
import { formatCount, formatNumber } from '../../lib/format/numbers';
import { RECENT_DAY_COUNT, type RecentActivity } from '../../lib/insights/recentActivity';
import { Columns } from '../ui/Columns';
import { Metric } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { formatRate } from './formatRate';
import { MetricGrid } from './MetricGrid';

interface OverviewPanelProps {
    activity: RecentActivity;
    streakDays: number;
}

export const OverviewPanel = memo(function OverviewPanel({ activity, streakDays }: OverviewPanelProps): ReactElement {
    const period = `last ${RECENT_DAY_COUNT} days`;
    return (
        <Panel>
            <Columns>
                <MetricGrid>
                    <Metric value={formatRate(activity.retentionRate)} label={`Retention, ${period}`} />
                    <Metric value={formatNumber(activity.reviewCount)} label={`Reviews, ${period}`} />
                </MetricGrid>
                <MetricGrid>
                    <Metric value={formatDuration(activity.meanDailyDurationMs)} label="Daily average" />
                    <Metric value={formatCount(streakDays, 'day')} label="Current streak" tone="streak" />
                </MetricGrid>
            </Columns>
        </Panel>
    );
});
