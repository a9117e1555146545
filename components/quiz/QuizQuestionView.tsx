import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { getObjective } from '../../lib/content/lookups';
import type { QuizQuestion } from '../../lib/study/quizSession';
import { AnswerOption } from '../question/AnswerOption';
import { ExplainedChoices } from '../question/ExplainedChoices';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { KeyboardShortcuts } from '../ui/KeyboardShortcuts';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface QuizQuestionViewProps {
    question: QuizQuestion;
    onSelect(optionIndex: number): void;
}

/** One question. The objective's title can give the answer away, so it waits until the answer is locked. */
export function QuizQuestionView({ question, onSelect }: QuizQuestionViewProps): ReactElement {
    const { card, optionOrder, selectedIndex } = question;
    const objective = getObjective(useCatalog(), card.objectiveId);
    const isAnswered = selectedIndex !== null;
    const isCorrect = selectedIndex === card.correctIndex;
    const verdict = isCorrect ? 'Correct' : 'Incorrect';

    useEffect(() => {
        if (isAnswered) {
            AccessibilityInfo.announceForAccessibility(`${verdict}. The answer is: ${card.answer}`);
        }
    }, [isAnswered, verdict, card.answer]);

    function selectOption(optionIndex: number): void {
        void impactAsync(ImpactFeedbackStyle.Light);
        onSelect(optionIndex);
    }

    const optionShortcuts = Object.fromEntries(
        optionOrder.map((optionIndex, position) => [position + 1, () => selectOption(optionIndex)]),
    );
    return (
        <>
            <View style={styles.stem}>
                <View style={layout.row}>
                    {/* One line, so that the prompt does not move when the answer is locked. */}
                    <Text variant="caption" tone="neutral" numberOfLines={1} style={layout.fill}>
                        {isAnswered ? `${objective.id} · ${objective.title}` : objective.id}
                    </Text>
                    <Text role="status" variant="tag" tone={isCorrect ? 'positive' : 'negative'}>
                        {isAnswered && verdict}
                    </Text>
                </View>
                <QuestionPrompt question={card} />
            </View>
            {isAnswered ? (
                <ExplainedChoices question={card} selectedIndex={selectedIndex} optionOrder={optionOrder} />
            ) : (
                <DoubleTapGuard>
                    <View role="group" aria-label="Options" style={layout.stack}>
                        {optionOrder.map((optionIndex) => (
                            <AnswerOption
                                key={optionIndex}
                                text={card.options[optionIndex]}
                                onPress={() => selectOption(optionIndex)}
                            />
                        ))}
                    </View>
                    <KeyboardShortcuts handlers={optionShortcuts} />
                </DoubleTapGuard>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    stem: { gap: SPACE.md, paddingVertical: SPACE.xs },
});
