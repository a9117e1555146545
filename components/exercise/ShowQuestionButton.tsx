import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import type { QuestionText } from '../../lib/content/types';
import { Exhibit } from '../question/Exhibit';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ShowQuestionButtonProps {
    question: QuestionText;
}

/** Shows the prompt and exhibit again in a sheet, so that the user keeps their scroll position in a long table. */
export function ShowQuestionButton({ question }: ShowQuestionButtonProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = (): void => setIsOpen(false);
    return (
        <>
            <Button variant="text" icon={FileText} label="Show the question" onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title="The question" onClose={closeSheet}>
                    <Text variant="reading">{question.prompt}</Text>
                    {question.exhibit !== undefined && <Exhibit text={question.exhibit} />}
                    <Button variant="outlined" label="Back to your answer" onPress={closeSheet} />
                </Sheet>
            )}
        </>
    );
}
