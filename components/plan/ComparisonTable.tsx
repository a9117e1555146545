import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { formatDuration } from '../../lib/format/durations';
import { formatNumber, formatPercent } from '../../lib/format/numbers';
import type { ExamForecast } from '../../lib/plan/examForecast';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

interface ComparisonRow {
    label: string;
    formatValue(forecast: ExamForecast): string;
}

const ROWS: ComparisonRow[] = [
    { label: 'New cards a day', formatValue: ({ settings }) => formatNumber(settings.newPerDay) },
    { label: 'Desired retention', formatValue: ({ settings }) => formatPercent(settings.desiredRetention) },
    { label: 'Average day', formatValue: ({ meanDailyMs }) => formatDuration(meanDailyMs) },
    { label: 'Longest day', formatValue: ({ days }) => formatDuration(Math.max(...days.map((day) => day.durationMs))) },
    { label: 'Cards left unseen', formatValue: ({ pace }) => formatNumber(pace.all.unreachedCount) },
    { label: 'Recall on exam day', formatValue: ({ examReadiness }) => formatPercent(examReadiness.recall) },
];

interface ComparisonTableProps {
    current: ExamForecast;
    proposed: ExamForecast;
    footnote: string;
}

export function ComparisonTable({ current, proposed, footnote }: ComparisonTableProps): ReactElement {
    return (
        <RowGroup footnote={footnote}>
            <View aria-hidden style={styles.row}>
                <View style={styles.values}>
                    <Text variant="tag" tone="neutral">
                        Now
                    </Text>
                    <Text variant="tag" tone="accent" style={styles.proposed}>
                        This plan
                    </Text>
                </View>
            </View>
            {ROWS.map(({ label, formatValue }) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${formatValue(current)} now, ${formatValue(proposed)} with this plan`}
                    style={styles.row}
                >
                    <Text style={layout.shrink}>{label}</Text>
                    <View style={styles.values}>
                        <Text tone="neutral">{formatValue(current)}</Text>
                        <Text variant="action" tone="accent" style={styles.proposed}>
                            {formatValue(proposed)}
                        </Text>
                    </View>
                </View>
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: { ...layout.wrappingRow, paddingHorizontal: SPACE.lg, paddingVertical: 10 },
    values: { ...layout.wrappingRow, flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-end' },
    proposed: { minWidth: 80, paddingLeft: SPACE.sm, textAlign: 'right' },
});
