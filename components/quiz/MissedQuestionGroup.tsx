import { useState, type ReactElement } from 'react';
import type { QuizQuestion } from '../../lib/study/quizSession';
import { ExplainedChoices } from '../question/ExplainedChoices';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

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
                    <LinkRow
                        key={card.id}
                        title={card.prompt}
                        detail={`Answer: ${card.answer}`}
                        onPress={() => setOpenCardId(card.id)}
                    />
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
