import { memo, type ReactElement } from 'react';
import type { BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { usePalette } from '../../contexts/PaletteContext';
import { useResource } from '../../hooks/useContent';
import { formatNumber } from '../../lib/format/numbers';
import type { ChartSize } from './ChartFrame';
import { chartKitResource } from './chartKitResource';
import { getChartTheme } from './chartTheme';
import { computeValueAxis } from './valueAxis';

/** Keeps a small value visible beside a large one. */
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.4;

export interface Bar {
    /** Names the bar in the readout and the table. Unique within a chart. */
    label: string;
    /** Drawn under the bar. Leave it out where the labels would collide. */
    axisLabel?: string;
    value: number;
}

interface BarPlotProps extends ChartSize {
    /** The accessible name. */
    label: string;
    bars: readonly Bar[];
    selectedIndex: number | null;
    onSelect(index: number | null): void;
}

/**
 * Bars over a whole-number axis. chart-kit accepts a tap only on what it plots, which would leave short and
 * empty bars out of reach. So it plots full-height columns, and `renderBar` fills each one up to its value.
 */
export const BarPlot = memo(function BarPlot({
    label,
    bars,
    selectedIndex,
    onSelect,
    width,
    height,
}: BarPlotProps): ReactElement {
    const { BarChart } = useResource(chartKitResource);
    const theme = getChartTheme(usePalette());
    const axis = computeValueAxis(bars.map((bar) => bar.value));

    function renderBar({ bar: column, radius }: BarChartRenderBarProps): ReactElement {
        const { value } = bars[column.dataIndex];
        const barHeight = value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (column.height * value) / axis.maximum);
        const isDimmed = selectedIndex !== null && selectedIndex !== column.dataIndex;
        return (
            <Rect
                testID="chart-bar"
                x={column.x}
                y={column.baselineY - barHeight}
                width={column.width}
                height={barHeight}
                rx={Math.min(radius, column.width / 4)}
                fill={column.color}
                opacity={isDimmed ? UNSELECTED_OPACITY : 1}
            />
        );
    }

    return (
        <BarChart
            accessibilityLabel={label}
            width={width}
            height={height}
            theme={theme}
            data={bars.map((bar) => ({ label: bar.label, columnTop: axis.maximum }))}
            xKey="label"
            yKey="columnTop"
            yDomain={[0, axis.maximum]}
            yTickCount={axis.intervalCount}
            formatYLabel={formatNumber}
            labelStrategy="show"
            formatXLabel={(_label, index) => bars[index].axisLabel ?? ''}
            barWidthRatio={0.82}
            barRadius={3}
            renderBar={renderBar}
            selectionAnimation={false}
            interaction={{
                onSelect: (event) => onSelect(event.dataIndex === selectedIndex ? null : event.dataIndex),
                onDeselect: () => onSelect(null),
            }}
        />
    );
});
