import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import { formatDuration } from '../../lib/format/durations';
import { formatCount, formatNumber, formatPercent } from '../../lib/format/numbers';
import { computeQuizResult } from '../../lib/study/quizResult';
import type { QuizAnswer } from '../../lib/study/quizSession';
import { encodeScope } from '../../lib/study/scopeParams';
import { navigateBack, openObjective } from '../shell/navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Deferred } from '../ui/Deferred';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { LinkRow } from '../ui/LinkRow';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { MissedQuestionGroup } from './MissedQuestionGroup';

interface QuizSummaryProps {
    /** At least one. */
    answers: readonly QuizAnswer[];
    unansweredCount: number;
    onContinue(): void;
}

/** The score and the misses of a quiz. After an early Done it offers the remaining questions. */
export function QuizSummary({ answers, unansweredCount, onContinue }: QuizSummaryProps): ReactElement {
    const result = computeQuizResult(answers, useCatalog(), useIsPro());
    const isAllCorrect = result.correctCount === answers.length;
    const missedCardIds = result.missedQuestions.map(({ card }) => card.id);
    const canStudyMisses = missedCardIds.length > 0;

    function studyMisses(): void {
        router.replace({ pathname: '/study', params: encodeScope({ cardIds: missedCardIds }) });
    }

    const footer = (
        <DoubleTapGuard>
            <ButtonRow>
                <Button variant={canStudyMisses ? 'outlined' : 'filled'} label="Finish" onPress={navigateBack} />
                {canStudyMisses && <Button label="Study my misses" onPress={studyMisses} />}
            </ButtonRow>
        </DoubleTapGuard>
    );
    return (
        <Screen footer={footer}>
            <View style={[styles.score, isAllCorrect && styles.centered]}>
                <StatusMessage
                    icon={isAllCorrect ? CircleCheck : ListChecks}
                    tone={isAllCorrect ? 'positive' : 'accent'}
                    headingLevel={1}
                    title={`${result.correctCount} of ${answers.length} correct`}
                    message={
                        result.newCardCount > 0
                            ? `${formatCount(result.newCardCount, 'new card')} joined your review schedule.`
                            : 'Your review schedule is updated.'
                    }
                />
                <Panel>
                    <MetricRow>
                        <Metric value={formatPercent(result.correctCount / answers.length)} label="Score" />
                        <Metric value={formatNumber(answers.length - result.correctCount)} label="Missed" />
                        <Metric value={formatDuration(result.durationMs)} label="Time spent" />
                    </MetricRow>
                </Panel>
                {unansweredCount > 0 && (
                    <Button
                        variant="outlined"
                        label={`Continue with ${formatCount(unansweredCount, 'more question')}`}
                        onPress={onContinue}
                    />
                )}
            </View>
            {!isAllCorrect && (
                <RowGroup heading="Missed objectives">
                    {result.missedObjectives.map(({ objective, missedCount }) => (
                        <LinkRow
                            key={objective.id}
                            title={`${objective.id} ${objective.title}`}
                            onPress={() => openObjective(objective.id)}
                        >
                            <Text tone="neutral">{`${missedCount} missed`}</Text>
                        </LinkRow>
                    ))}
                </RowGroup>
            )}
            {canStudyMisses && (
                <Deferred>
                    <MissedQuestionGroup questions={result.missedQuestions} />
                </Deferred>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    score: { gap: SPACE.md },
    centered: { flexGrow: 1, justifyContent: 'center' },
});
