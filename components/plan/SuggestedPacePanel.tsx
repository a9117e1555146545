import { useCallback, type ReactElement } from 'react';
import { useDailyStudyData } from '../../hooks/useDailyStudyData';
import { useSlicedTask } from '../../hooks/useSlicedTask';
import { useStudyData } from '../../hooks/useStudyData';
import { formatDuration } from '../../lib/format/durations';
import { forecastScenario, overrideSettings } from '../../lib/plan/examForecast';
import { MAX_PLAN_DAY_COUNT } from '../../lib/plan/examWindow';
import { describeFreeScope } from '../../lib/plan/paceMessages';
import { suggestPace } from '../../lib/plan/suggestedPace';
import type { StudyData } from '../../lib/study/studyData';
import type { YieldIfNeeded } from '../../lib/util/timeSlicer';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface SuggestedPacePanelProps {
    /** Study days before the exam; at least 1. */
    dayCount: number;
    currentNewPerDay: number;
    onAdopt(newPerDay: number): void;
}

export function SuggestedPacePanel({ dayCount, currentNewPerDay, onAdopt }: SuggestedPacePanelProps): ReactElement {
    const data = useDailyStudyData(useStudyData());
    const { newPerDay, coverage } = suggestPace(data, dayCount);
    const meanDailyMs = useMeanDailyMs(data, dayCount, newPerDay);
    return (
        <Panel title="The pace for this date">
            <MetricRow>
                <Metric value={String(newPerDay)} label="New cards a day" />
                <Metric value={meanDailyMs === undefined ? '…' : formatDuration(meanDailyMs)} label="Average day" />
            </MetricRow>
            <Text tone="neutral">{`That covers ${coverage} before your exam.`}</Text>
            {!data.isPro && <Text tone="neutral">{describeUnlockedPace(data, dayCount)}</Text>}
            {currentNewPerDay === newPerDay ? (
                <Banner tone="positive" message="Your limit is set to this pace." />
            ) : (
                <Button variant="outlined" label={`Use ${newPerDay} a day`} onPress={() => onAdopt(newPerDay)} />
            )}
        </Panel>
    );
}

/** Undefined while the simulation runs. */
function useMeanDailyMs(data: StudyData, dayCount: number, newPerDay: number): number | undefined {
    const forecastPace = useCallback(
        (yieldIfNeeded: YieldIfNeeded) => {
            const scenario = {
                data: overrideSettings(data, { newPerDay }),
                dayCount: Math.min(dayCount, MAX_PLAN_DAY_COUNT),
                budget: null,
            };
            return forecastScenario(scenario, yieldIfNeeded);
        },
        [data, dayCount, newPerDay],
    );
    return useSlicedTask(forecastPace).result?.meanDailyMs;
}

function describeUnlockedPace(data: StudyData, dayCount: number): string {
    const { newPerDay, coverage } = suggestPace({ ...data, isPro: true }, dayCount);
    return `${describeFreeScope(data.catalog)} With every domain unlocked, ${newPerDay} a day covers ${coverage}.`;
}
