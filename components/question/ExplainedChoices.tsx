import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceQuestion } from '../../lib/content/types';
import { createRange } from '../../lib/util/collections';
import { layout } from '../ui/layout';
import { AcronymList } from './AcronymList';
import { ExplainedOption, type Verdict } from './AnswerOption';

interface ExplainedChoicesProps {
    question: ChoiceQuestion;
    /** The user's answer, as an index into `question.options`. Null or absent when there is none. */
    selectedIndex?: number | null;
    /** Indexes into `question.options`, in display order. The default is the stored order. */
    optionOrder?: readonly number[];
}

/** The options of an answered question: why the correct one is right, why each other is wrong, and the acronyms. */
export function ExplainedChoices({
    question,
    selectedIndex,
    optionOrder = createRange(question.options.length),
}: ExplainedChoicesProps): ReactElement {
    function getVerdict(optionIndex: number): Verdict | undefined {
        if (optionIndex === question.correctIndex) {
            return 'correct';
        }
        return optionIndex === selectedIndex ? 'incorrect' : undefined;
    }

    return (
        <View style={layout.stack}>
            {optionOrder.map((index) => (
                <ExplainedOption
                    key={index}
                    text={question.options[index]}
                    note={index === question.correctIndex ? question.explanation : question.optionNotes[index]}
                    verdict={getVerdict(index)}
                />
            ))}
            <AcronymList glossaryIndexes={[...question.glossaryIndexes, ...question.optionGlossaryIndexes]} />
        </View>
    );
}
