import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { formatDayLabel } from '../../lib/format/studyDays';
import { ChartFrame } from '../charts/ChartFrame';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { ComparisonPlot, LINES, type ComparisonChart } from './ComparisonPlot';

const CHART_HEIGHT = 190;
const SWATCH_WIDTH = 20;

interface ComparisonChartPanelProps extends ComparisonChart {
    /** The day that the legend reads out at first. */
    initialIndex: number;
}

/** Two lines, with a legend that reads out one day. A tap picks the day, and so does the stepper, for keyboards. */
export function ComparisonChartPanel({ initialIndex, ...chart }: ComparisonChartPanelProps): ReactElement {
    const { title, startDay, series, formatValue } = chart;
    const palette = usePalette();
    const [selectedIndex, setSelectedIndex] = useState(initialIndex);
    const plottedIndex = useDeferredValue(selectedIndex);
    const dayStepper = (
        <Stepper
            label={`the day shown for ${title.toLowerCase()}`}
            value={selectedIndex}
            minimum={0}
            maximum={series.proposed.length - 1}
            formatValue={(index) => formatDayLabel(startDay + index, 'date')}
            onChange={setSelectedIndex}
        />
    );
    return (
        <Panel role="group" aria-label={title} title={title} trailing={dayStepper}>
            <View aria-live="polite" style={[layout.wrappingRow, styles.legend]}>
                {LINES.map(({ key, label, tone, ...stroke }) => (
                    <View key={key} style={[layout.row, layout.shrink]}>
                        <Svg aria-hidden width={SWATCH_WIDTH} height={SPACE.xs}>
                            <Line x2={SWATCH_WIDTH} y1="50%" y2="50%" stroke={palette.foreground[tone]} {...stroke} />
                        </Svg>
                        <Text style={layout.shrink}>{`${label}: ${formatValue(series[key][selectedIndex])}`}</Text>
                    </View>
                ))}
            </View>
            <ChartFrame
                minHeight={CHART_HEIGHT}
                renderChart={(size) => (
                    <ComparisonPlot {...chart} {...size} selectedIndex={plottedIndex} onSelect={setSelectedIndex} />
                )}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    legend: { columnGap: SPACE.lg },
});
