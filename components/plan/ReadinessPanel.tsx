import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { useDailyStudyData } from '../../hooks/useDailyStudyData';
import { useSlicedTask } from '../../hooks/useSlicedTask';
import { formatPercent } from '../../lib/format/numbers';
import { forecastCurrentSettings } from '../../lib/plan/examForecast';
import { countPlanDays } from '../../lib/plan/examWindow';
import { computeReadiness, type Readiness } from '../../lib/plan/readiness';
import { findActivePlan } from '../../lib/plan/studyPlan';
import type { StudyData } from '../../lib/study/studyData';
import type { YieldIfNeeded } from '../../lib/util/timeSlicer';
import { Button } from '../ui/Button';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { DomainRecallRow } from './DomainRecallRow';
import { openPlan } from './openPlan';

interface ReadinessPanelProps {
    data: StudyData;
    /** False on the plan screen itself. */
    linksToPlan?: boolean;
}

/** Estimated recall by domain, today and on exam day. */
export const ReadinessPanel = memo(function ReadinessPanel({
    data,
    linksToPlan = true,
}: ReadinessPanelProps): ReactElement {
    const dailyData = useDailyStudyData(data);
    const readiness = useMemo(() => computeReadiness(dailyData, dailyData.time.now), [dailyData]);
    const examReadiness = useExamReadiness(dailyData);
    const hasPlan = findActivePlan(data) !== null;
    return (
        <Panel title="Readiness" role="group" aria-label="Readiness">
            <MetricRow>
                <Metric value={formatPercent(readiness.recall)} label="Estimated recall today" />
                {countPlanDays(data) !== null && (
                    <Metric
                        tone="accent"
                        value={examReadiness ? formatPercent(examReadiness.recall) : '…'}
                        label={hasPlan ? 'Exam day, on your plan' : 'Exam day, at this pace'}
                    />
                )}
            </MetricRow>
            {readiness.domains.map((row, index) => (
                <DomainRecallRow key={row.domain.id} {...row} examRecall={examReadiness?.domains[index].recall} />
            ))}
            <Text variant="caption" tone="neutral">
                An estimate of how many of these cards you would recall, with domains weighted as in the exam. Unseen
                and locked cards count as zero. It does not predict your exam result.
            </Text>
            {linksToPlan && <Button variant="outlined" label="Open exam plan" onPress={openPlan} />}
        </Panel>
    );
});

/** Undefined while the simulation runs, and without an exam date to plan for. */
function useExamReadiness(data: StudyData): Readiness | undefined {
    const forecastExam = useCallback(
        async (yieldIfNeeded: YieldIfNeeded) => {
            const dayCount = countPlanDays(data);
            return dayCount === null ? null : forecastCurrentSettings(data, dayCount, yieldIfNeeded);
        },
        [data],
    );
    return useSlicedTask(forecastExam).result?.examReadiness;
}
