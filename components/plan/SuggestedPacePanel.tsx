import { useCallback, useMemo, type ReactElement } from 'react';
import { useDailyStudyData } from '../../hooks/useDailyStudyData';
import { useSlicedTask } from '../../hooks/useSlicedTask';
import { useStudyData } from '../../hooks/useStudyData';
import type { Catalog } from '../../lib/content/types';
import { formatDuration } from '../../lib/format/durations';
import { formatCount } from '../../lib/format/numbers';
import { forecastScenario, overrideSettings } from '../../lib/plan/examForecast';
import { MAX_PLAN_DAY_COUNT } from '../../lib/plan/examWindow';
import { describeFreeScope } from '../../lib/plan/paceMessages';
import { suggestPace } from '../../lib/plan/suggestedPace';
import { getUnlockedCards } from '../../lib/purchase/locks';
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

/** The whole exam's pace, also for a free user: the free domain's own pace would leave no days for the rest. */
export function SuggestedPacePanel({ dayCount, currentNewPerDay, onAdopt }: SuggestedPacePanelProps): ReactElement {
    const data = useDailyStudyData(useStudyData());
    const unlockedData = useMemo(() => ({ ...data, isPro: true }), [data]);
    const { newPerDay, coverage } = suggestPace(unlockedData, dayCount);
    const meanDailyMs = useMeanDailyMs(unlockedData, dayCount, newPerDay);
    return (
        <Panel title="The pace for this date">
            <MetricRow>
                <Metric value={String(newPerDay)} label="New cards a day" />
                <Metric value={meanDailyMs === undefined ? '…' : formatDuration(meanDailyMs)} label="Average day" />
            </MetricRow>
            <Text tone="neutral">{`That covers ${coverage} before your exam.`}</Text>
            {!data.isPro && <Text tone="neutral">{describeFreePeriod(data.catalog, newPerDay)}</Text>}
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

function describeFreePeriod(catalog: Catalog, newPerDay: number): string {
    const dayCount = Math.ceil(getUnlockedCards(catalog, false).length / newPerDay);
    return `The free cards last ${formatCount(dayCount, 'day')}. ${describeFreeScope(catalog)}`;
}
