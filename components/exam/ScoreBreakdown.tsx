import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import type { ExamAnswer } from '../../lib/exam/answers';
import {
    computeDomainScores,
    computeObjectiveScores,
    type DomainScore,
    type ObjectiveScore,
} from '../../lib/exam/scoreBreakdown';
import { openObjective } from '../shell/navigation';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Touchable } from '../ui/Touchable';
import { ScoreBar } from './ScoreBar';

const INITIAL_OBJECTIVE_COUNT = 5;

interface ScoreBreakdownProps {
    answers: readonly ExamAnswer[];
}

/** A result by domain and by objective. */
export const ScoreBreakdown = memo(function ScoreBreakdown({ answers }: ScoreBreakdownProps): ReactElement {
    const catalog = useCatalog();
    const objectiveScores = computeObjectiveScores(catalog, answers);
    return (
        <RowGroup
            heading="By domain and objective"
            footnote="Tap a domain for its objectives. Each has only a few questions, so take its score as a hint."
        >
            {computeDomainScores(catalog, answers).map((score) => (
                <DomainScoreRow
                    key={score.domain.id}
                    score={score}
                    objectiveScores={objectiveScores.filter(({ objective }) => objective.domainId === score.domain.id)}
                />
            ))}
        </RowGroup>
    );
});

interface DomainScoreRowProps {
    score: DomainScore;
    objectiveScores: readonly ObjectiveScore[];
}

function DomainScoreRow({ score, objectiveScores }: DomainScoreRowProps): ReactElement {
    const [isExpanded, setIsExpanded] = useState(false);
    return (
        <>
            <Touchable
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={[layout.row, styles.row]}
            >
                <ScoreBar title={`${score.domain.order} ${score.domain.title}`} score={score} />
                <Icon glyph={isExpanded ? ChevronUp : ChevronDown} />
            </Touchable>
            {isExpanded && <ObjectiveScoreRows scores={objectiveScores} />}
        </>
    );
}

interface ObjectiveScoreRowsProps {
    scores: readonly ObjectiveScore[];
}

function ObjectiveScoreRows({ scores }: ObjectiveScoreRowsProps): ReactElement[] {
    return useIncrementalList(scores, INITIAL_OBJECTIVE_COUNT).map(({ objective, ...score }) => (
        <Touchable
            key={objective.id}
            onPress={() => openObjective(objective.id)}
            style={[layout.row, styles.row, styles.objectiveRow]}
        >
            <ScoreBar title={`${objective.id} ${objective.title}`} titleVariant="body" score={score} />
            <Icon glyph={ChevronRight} />
        </Touchable>
    ));
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    objectiveRow: { paddingLeft: 2 * SPACE.lg },
});
