import { memo, useMemo, type ReactElement } from 'react';
import { usePalette } from '../../contexts/PaletteContext';
import { useResource } from '../../hooks/useContent';
import { formatDayLabel } from '../../lib/format/studyDays';
import type { StudyDay } from '../../lib/scheduling/studyDay';
import type { ChartSize } from '../charts/ChartFrame';
import { chartKitResource } from '../charts/chartKitResource';
import { getChartTheme } from '../charts/chartTheme';

/** The dashes tell the lines apart without color. */
export const LINES = [
    { key: 'current', label: 'Now', tone: 'neutral', strokeWidth: 1.5, strokeDasharray: [4, 4] },
    { key: 'proposed', label: 'This plan', tone: 'accent', strokeWidth: 2.5, strokeDasharray: undefined },
] as const;

export interface ComparisonChart {
    title: string;
    /** The day of each series' first value. */
    startDay: StudyDay;
    series: { current: readonly number[]; proposed: readonly number[] };
    /** The top of the value axis. */
    maximum: number;
    formatValue(value: number): string;
}

interface ComparisonPlotProps extends ComparisonChart, ChartSize {
    selectedIndex: number;
    onSelect(index: number): void;
}

export const ComparisonPlot = memo(function ComparisonPlot({
    title,
    startDay,
    series,
    maximum,
    formatValue,
    width,
    height,
    selectedIndex,
    onSelect,
}: ComparisonPlotProps): ReactElement {
    const { LineChart } = useResource(chartKitResource);
    const palette = usePalette();
    const points = useMemo(
        () =>
            series.proposed.map((proposed, index) => ({
                index,
                date: formatDayLabel(startDay + index, 'date'),
                current: series.current[index],
                proposed,
            })),
        [series, startDay],
    );
    return (
        <LineChart
            accessibilityLabel={`Line chart: ${title}`}
            width={width}
            height={height}
            theme={getChartTheme(palette)}
            data={points}
            xKey="index"
            series={LINES.map(({ key, tone, ...line }) => ({ ...line, yKey: key, color: palette.foreground[tone] }))}
            yDomain={[0, maximum]}
            formatYLabel={formatValue}
            formatXLabel={(_value, index) => points[index].date}
            labelStrategy="skip"
            labelMinGap={24}
            showHorizontalGridLines
            showDots={false}
            legend={false}
            crosshair
            selectedIndex={selectedIndex}
            interaction={{ mode: 'tap', onSelect: (event) => onSelect(event.index) }}
        />
    );
});
