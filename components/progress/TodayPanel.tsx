import { memo, type ReactElement } from 'react';
import { formatDuration } from '../../lib/format/durations';
import { formatCount, formatNumber } from '../../lib/format/numbers';
import { countLongestStreakDays } from '../../lib/insights/streak';
import { getDailyActivity, type Progress } from '../../lib/journal/progress';
import type { StudyDay } from '../../lib/scheduling/studyDay';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { Metric } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { formatRate } from './formatRate';
import { MetricGrid } from './MetricGrid';
import { StudyWeek } from './StudyWeek';

interface TodayPanelProps {
    progress: Progress;
    today: StudyDay;
}

export const TodayPanel = memo(function TodayPanel({ progress, today }: TodayPanelProps): ReactElement {
    const { reviews, passes, durationMs, newIntroduced } = getDailyActivity(progress, today);
    return (
        <Panel title="Today so far" style={layout.grow}>
            <MetricGrid>
                <Metric value={formatNumber(reviews)} label="Reviews" />
                <Metric value={formatRate(reviews === 0 ? null : passes / reviews)} label="Accuracy" />
                <Metric value={formatDuration(durationMs)} label="Time spent" />
                <Metric value={formatNumber(newIntroduced)} label="New cards" />
            </MetricGrid>
            <Divider />
            <StudyWeek progress={progress} today={today} />
            <Text variant="caption" tone="neutral" centered>
                {`Longest streak: ${formatCount(countLongestStreakDays(progress), 'day')}`}
            </Text>
        </Panel>
    );
});
