import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { QuizQuestion } from '../../lib/study/quizSession';
import { ExplainedChoices } from '../question/ExplainedChoices';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MissedQuestionGroupProps {
    questions: readonly QuizQuestion[];
}

/** The missed questions with their answers. Each opens as it looked when it was answered. */
export function MissedQuestionGroup({ questions }: MissedQuestionGroupProps): ReactElement {
    const [openCardId, setOpenCardId] = useState<string | null>(null);
    const openQuestion = questions.find(({ card }) => card.id === openCardId);
    return (
        <>
            <RowGroup heading="Missed questions">
                {questions.map(({ card }) => (
                    <Touchable key={card.id} onPress={() => setOpenCardId(card.id)} style={[layout.row, styles.row]}>
                        <View style={[layout.fill, layout.tightStack]}>
                            <Text numberOfLines={3}>{card.prompt}</Text>
                            <Text variant="action" tone="accent">
                                {card.answer}
                            </Text>
                        </View>
                        <Icon glyph={ChevronRight} />
                    </Touchable>
                ))}
            </RowGroup>
            {openQuestion && (
                <Sheet title="Missed question" onClose={() => setOpenCardId(null)}>
                    <QuestionPrompt question={openQuestion.card} headingLevel={3} />
                    <ExplainedChoices
                        question={openQuestion.card}
                        selectedIndex={openQuestion.selectedIndex}
                        optionOrder={openQuestion.optionOrder}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
