import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import type { ExamAnswer } from '../../lib/exam/answers';
import { computeDomainScores, computeObjectiveScores, formatPoints, type Score } from '../../lib/exam/scoreBreakdown';
import { formatPercent } from '../../lib/format/numbers';
import { openObjective } from '../shell/navigation';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ScoreBreakdownProps {
    answers: readonly ExamAnswer[];
}

/** A result by domain and by objective. */
export const ScoreBreakdown = memo(function ScoreBreakdown({ answers }: ScoreBreakdownProps): ReactElement {
    const catalog = useCatalog();
    return (
        <>
            <RowGroup heading="By domain">
                {computeDomainScores(catalog, answers).map(({ domain, ...score }) => (
                    <View key={domain.id} accessible style={[layout.row, styles.row]}>
                        <ScoreBar title={`${domain.order} ${domain.title}`} score={score} />
                    </View>
                ))}
            </RowGroup>
            <RowGroup heading="By objective" footnote="An objective has only a few questions, so take it as a hint.">
                {computeObjectiveScores(catalog, answers).map(({ objective, ...score }) => (
                    <Touchable
                        key={objective.id}
                        onPress={() => openObjective(objective.id)}
                        style={[layout.row, styles.row]}
                    >
                        <ScoreBar title={`${objective.id} ${objective.title}`} score={score} />
                        <Icon glyph={ChevronRight} />
                    </Touchable>
                ))}
            </RowGroup>
        </>
    );
});

interface ScoreBarProps {
    title: string;
    score: Score;
}

function ScoreBar({ title, score }: ScoreBarProps): ReactElement {
    return (
        <View style={styles.bar}>
            <View style={layout.row}>
                <Text variant="label" style={layout.fill}>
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
    row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    bar: { flex: 1, gap: 6 },
});
