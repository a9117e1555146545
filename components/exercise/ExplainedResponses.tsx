import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MatchItem, OrderItem, SelectItem, TableItem } from '../../lib/content/examTypes';
import { listFieldGroups, type BlankField } from '../../lib/exam/blanks';
import { getOptionOrder } from '../../lib/exam/displayOrder';
import { getBlankValue } from '../../lib/exam/responses';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { ExplainedPart, VerdictLine } from './ExplainedPart';
import { FieldGroups } from './FieldGroups';
import type { ItemViewProps } from './itemProps';

export function ExplainedBlanks({ item, seed, response }: ItemViewProps<MatchItem | TableItem>): ReactElement {
    function renderBlank({ label, note, options, correctIndex, blankIndex }: BlankField): ReactElement {
        const value = getBlankValue(response, blankIndex);
        const chosenText = value === null ? undefined : options[value];
        const isCorrect = value === correctIndex;
        return (
            <ExplainedPart text={label} note={note}>
                {!isCorrect && (
                    <VerdictLine verdict="incorrect" text={chosenText ? `You chose: ${chosenText}` : 'Not answered'} />
                )}
                <VerdictLine verdict={isCorrect ? 'correct' : 'expected'} text={options[correctIndex]} />
            </ExplainedPart>
        );
    }

    return <FieldGroups groups={listFieldGroups(item, seed)} renderBlank={renderBlank} />;
}

export function ExplainedSteps({ item, response }: ItemViewProps<OrderItem>): ReactElement {
    return (
        <Panel title="The correct order">
            {item.steps.map(({ text, note }, stepIndex) => {
                const position = response.indexOf(stepIndex);
                return (
                    <Fragment key={stepIndex}>
                        {stepIndex > 0 && <Divider />}
                        <ExplainedPart text={`${stepIndex + 1}. ${text}`} note={note}>
                            <VerdictLine
                                verdict={position === stepIndex ? 'correct' : 'incorrect'}
                                text={position < 0 ? 'Not placed' : `Your step ${position + 1}`}
                            />
                        </ExplainedPart>
                    </Fragment>
                );
            })}
        </Panel>
    );
}

export function ExplainedSelection({ item, seed, response }: ItemViewProps<SelectItem>): ReactElement {
    const optionOrder = getOptionOrder(item, seed);

    function renderOption(optionIndex: number, position: number): ReactElement {
        const { text, note, correct } = item.options[optionIndex];
        const isChosen = response.includes(optionIndex);
        return (
            <Fragment key={optionIndex}>
                {position > 0 && <Divider />}
                <ExplainedPart text={text} note={note}>
                    {isChosen && <VerdictLine verdict={correct ? 'correct' : 'incorrect'} text="You chose this" />}
                    {!isChosen && correct && <VerdictLine verdict="incorrect" text="You missed this" />}
                </ExplainedPart>
            </Fragment>
        );
    }

    return (
        <View style={layout.stack}>
            <Panel title="The correct options">
                {optionOrder.filter((index) => item.options[index].correct).map(renderOption)}
            </Panel>
            <Panel title="Why the others fail">
                {optionOrder.filter((index) => !item.options[index].correct).map(renderOption)}
            </Panel>
        </View>
    );
}
