import { memo, type ReactElement } from 'react';
import { usePalette } from '../../contexts/PaletteContext';
import { useResource } from '../../hooks/useContent';
import type { CurvePoint } from '../../lib/cardHistory/forgettingCurve';
import { formatPercent } from '../../lib/format/numbers';
import { formatDayLabel } from '../../lib/format/studyDays';
import { getStudyDay, type StudyTime } from '../../lib/scheduling/studyDay';
import type { ChartSize } from '../charts/ChartFrame';
import { chartKitResource } from '../charts/chartKitResource';
import { getChartTheme } from '../charts/chartTheme';

/** Each gives round ticks up to 100%. The highest one that holds the whole curve is used. */
const AXIS_MINIMUMS = [0.8, 0.6, 0.4];
/** Where dates are drawn, as shares of the time axis. */
const DATE_LABEL_POSITIONS = [0, 0.5, 1];

interface ForgettingCurvePlotProps extends ChartSize {
    points: readonly CurvePoint[];
    time: StudyTime;
    onSelect(point: CurvePoint): void;
}

/** A solid line up to now and a dashed one after it. */
export const ForgettingCurvePlot = memo(function ForgettingCurvePlot({
    points,
    time,
    onSelect,
    width,
    height,
}: ForgettingCurvePlotProps): ReactElement {
    const { LineChart } = useResource(chartKitResource);
    const palette = usePalette();
    const lineStyle = { color: palette.foreground.accent, strokeWidth: 2 };
    const axisMinimum = AXIS_MINIMUMS.find((minimum) => points.every((point) => point.retrievability >= minimum)) ?? 0;
    const labelIndexes = findLabelIndexes(points);

    function formatDateLabel(index: number): string {
        return labelIndexes.includes(index)
            ? formatDayLabel(getStudyDay(points[index].timestamp, time.utcOffsetMinutes), 'date')
            : '';
    }

    return (
        <LineChart
            accessibilityLabel="Line chart: chance of recall over time"
            width={width}
            height={height}
            theme={getChartTheme(palette)}
            data={points.map(({ timestamp, retrievability }) => ({
                timestamp,
                past: timestamp <= time.now ? retrievability : null,
                forecast: timestamp >= time.now ? retrievability : null,
            }))}
            xKey="timestamp"
            series={[
                { yKey: 'past', ...lineStyle, area: true },
                { yKey: 'forecast', ...lineStyle, strokeDasharray: [3, 5] },
            ]}
            yDomain={[axisMinimum, 1]}
            formatYLabel={formatPercent}
            labelStrategy="show"
            formatXLabel={(_timestamp, index) => formatDateLabel(index)}
            showHorizontalGridLines
            showDots={false}
            legend={false}
            decimation={false}
            defaultSelectedIndex={points.findIndex((point) => point.timestamp >= time.now)}
            interaction={{ mode: 'tap', onSelect: (event) => onSelect(points[event.index]) }}
        />
    );
});

function findLabelIndexes(points: readonly CurvePoint[]): number[] {
    const start = points[0].timestamp;
    const duration = points[points.length - 1].timestamp - start;
    return DATE_LABEL_POSITIONS.map((ratio) =>
        points.findIndex((point) => point.timestamp - start >= Math.floor(ratio * duration)),
    );
}
