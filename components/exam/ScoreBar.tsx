import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPoints, type Score } from '../../lib/exam/scoreBreakdown';
import { formatPercent } from '../../lib/format/numbers';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text, type TextVariant } from '../ui/Text';

interface ScoreBarProps {
    title: string;
    titleVariant?: TextVariant;
    score: Score;
}

export function ScoreBar({ title, titleVariant = 'label', score }: ScoreBarProps): ReactElement {
    return (
        <View style={styles.bar}>
            <View style={layout.row}>
                <Text variant={titleVariant} style={layout.fill}>
                    {title}
                </Text>
                <Text variant="action">{formatPercent(score.ratio)}</Text>
            </View>
            <Text variant="caption" tone="neutral">
                {formatPoints(score)}
            </Text>
            <ProgressBar ratio={score.ratio} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flex: 1, gap: 6 },
});
