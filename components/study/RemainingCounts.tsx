import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_STATE_LABELS, QUEUE_GROUPS } from '../../constants/labels';
import { SPACE } from '../../constants/theme';
import type { QueueCounts } from '../../lib/study/queue';
import { Text } from '../ui/Text';

/** At larger scales the counts would push the card off a small screen. */
const MAX_FONT_SCALE = 1.2;

interface RemainingCountsProps {
    counts: QueueCounts;
}

export function RemainingCounts({ counts }: RemainingCountsProps): ReactElement {
    return (
        <View style={styles.counts}>
            {QUEUE_GROUPS.map((group) => {
                const { label, tone } = CARD_STATE_LABELS[group];
                return (
                    <View key={group} accessible role="group" aria-label={`${label} left: ${counts[group]}`}>
                        <Text variant="action" tone={tone} centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
                            {counts[group]}
                        </Text>
                        <Text variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                            {label}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    counts: { flexDirection: 'row', gap: SPACE.md },
});
