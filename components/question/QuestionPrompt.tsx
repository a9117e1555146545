import type { ReactElement } from 'react';
import type { QuestionText } from '../../lib/content/types';
import { Text } from '../ui/Text';
import { Exhibit } from './Exhibit';

interface QuestionPromptProps {
    question: QuestionText;
    /** In a session the prompt is the screen's main heading. */
    headingLevel?: 1 | 2 | 3;
}

/** The prompt and exhibit of a card, exam question or exercise. */
export function QuestionPrompt({ question, headingLevel = 1 }: QuestionPromptProps): ReactElement {
    return (
        <>
            <Text variant="prompt" headingLevel={headingLevel} testID="prompt">
                {question.prompt}
            </Text>
            {question.exhibit !== undefined && <Exhibit text={question.exhibit} />}
        </>
    );
}
