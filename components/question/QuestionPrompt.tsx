import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import type { QuestionText } from '../../lib/content/types';
import { Text } from '../ui/Text';
import { Exhibit } from './Exhibit';

interface QuestionPromptProps {
    question: QuestionText;
    /** In a session the prompt is the screen's main heading. */
    headingLevel?: 1 | 2 | 3;
    exhibitStyle?: ViewStyle;
}

/** The prompt and exhibit of a card, exam question or exercise. */
export function QuestionPrompt({ question, headingLevel = 1, exhibitStyle }: QuestionPromptProps): ReactElement {
    return (
        <>
            <Text variant="prompt" headingLevel={headingLevel} testID="prompt">
                {question.prompt}
            </Text>
            {question.exhibit !== undefined && <Exhibit text={question.exhibit} style={exhibitStyle} />}
        </>
    );
}
