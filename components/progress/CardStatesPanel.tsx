import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_STATE_LABELS, type TonedLabel } from '../../constants/labels';
import { CORNER } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useCatalog } from '../../hooks/useContent';
import { formatCount, formatNumber, formatPercent } from '../../lib/format/numbers';
import { countCardsByState } from '../../lib/insights/stateCounts';
import type { Progress } from '../../lib/journal/progress';
import { getUnlockedCards } from '../../lib/purchase/locks';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const STATE_ORDER = ['new', 'learning', 'review', 'relearning'] as const;

interface Segment extends TonedLabel {
    count: number;
}

interface CardStatesPanelProps {
    progress: Progress;
    isPro: boolean;
}

/** The unlocked cards by state, as one split bar and its legend. */
export const CardStatesPanel = memo(function CardStatesPanel({ progress, isPro }: CardStatesPanelProps): ReactElement {
    const { foreground } = usePalette();
    const cards = getUnlockedCards(useCatalog(), isPro);
    const counts = countCardsByState(progress, cards);
    const segments: Segment[] = [
        ...STATE_ORDER.map((state) => ({ ...CARD_STATE_LABELS[state], count: counts[state] })),
        { label: 'Suspended', tone: 'neutral', count: counts.suspended },
    ];
    const total = (
        <Text variant="caption" tone="neutral">
            {formatCount(cards.length, isPro ? 'card' : 'unlocked card')}
        </Text>
    );
    return (
        <Panel title="Cards by state" trailing={total} style={layout.grow}>
            <View aria-hidden style={styles.bar}>
                {segments
                    .filter(({ count }) => count > 0)
                    .map(({ label, tone, count }) => (
                        <View
                            key={label}
                            style={[styles.segment, { flexGrow: count, backgroundColor: foreground[tone] }]}
                        />
                    ))}
            </View>
            {segments.map(({ label, tone, count }) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${formatCount(count, 'card')}`}
                    style={[layout.spreadRow, styles.legendRow]}
                >
                    <View style={layout.row}>
                        <View style={[styles.dot, { backgroundColor: foreground[tone] }]} />
                        <Text>{label}</Text>
                    </View>
                    <View style={layout.row}>
                        <Text variant="action">{formatNumber(count)}</Text>
                        <Text tone="neutral" style={styles.percent}>
                            {formatPercent(count / cards.length)}
                        </Text>
                    </View>
                </View>
            ))}
        </Panel>
    );
});

const styles = StyleSheet.create({
    bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: CORNER.round, overflow: 'hidden' },
    segment: { minWidth: 4 },
    legendRow: { flexGrow: 1, alignContent: 'center' },
    dot: { width: 10, height: 10, borderRadius: CORNER.round },
    percent: { minWidth: 44, textAlign: 'right' },
});
