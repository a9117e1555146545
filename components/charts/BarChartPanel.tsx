import Table2 from 'lucide-react-native/icons/table-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BarPlot, type Bar } from './BarPlot';
import { ChartFrame } from './ChartFrame';

const MIN_CHART_HEIGHT = 176;

interface BarChartPanelProps {
    title: string;
    /** The chart in a few words. A tapped bar's value replaces it. */
    summary: string;
    bars: readonly Bar[];
    /** Returns the value with its unit, such as "12 reviews". */
    formatValue(value: number): string;
}

/** A bar chart that is read by tapping, with the same values as a table for screen readers and keyboards. */
export function BarChartPanel({ title, summary, bars, formatValue }: BarChartPanelProps): ReactElement {
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
    const [isTableOpen, setIsTableOpen] = useState(false);
    const selectedBar = selectedIndex === null ? undefined : bars.at(selectedIndex);
    return (
        <Panel role="group" aria-label={title} style={layout.grow}>
            <View style={layout.row}>
                <View style={styles.heading}>
                    <Text variant="heading" headingLevel={2}>
                        {title}
                    </Text>
                    <Text
                        aria-live="polite"
                        variant={selectedBar ? 'tag' : 'caption'}
                        tone={selectedBar ? 'accent' : 'neutral'}
                    >
                        {selectedBar ? `${selectedBar.label}: ${formatValue(selectedBar.value)}` : summary}
                    </Text>
                </View>
                <IconButton
                    icon={Table2}
                    tone="neutral"
                    label={`${title}, as a table`}
                    onPress={() => setIsTableOpen(true)}
                    style={styles.tableButton}
                />
            </View>
            <ChartFrame
                minHeight={MIN_CHART_HEIGHT}
                renderChart={(size) => (
                    <BarPlot
                        {...size}
                        label={`Bar chart: ${title}`}
                        bars={bars}
                        selectedIndex={selectedIndex}
                        onSelect={setSelectedIndex}
                    />
                )}
            />
            {isTableOpen && (
                <Sheet title={title} onClose={() => setIsTableOpen(false)}>
                    <RowGroup>
                        {bars.map((bar) => (
                            <Row key={bar.label} title={bar.label}>
                                <Text>{formatValue(bar.value)}</Text>
                            </Row>
                        ))}
                    </RowGroup>
                </Sheet>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1, gap: 2 },
    tableButton: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginRight: -SPACE.md },
});
