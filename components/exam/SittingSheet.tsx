import Flag from 'lucide-react-native/icons/flag';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { filterAnswerIndexes, listUnfinishedIndexes } from '../../lib/exam/answers';
import type { ExamSession, ExamSessionState } from '../../lib/exam/examSession';
import { getCompletion } from '../../lib/exam/scoring';
import { formatCount } from '../../lib/format/numbers';
import { navigateBack } from '../shell/navigation';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { layout } from '../ui/layout';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { QuestionGrid } from './QuestionGrid';
import { WriteFailureBanner } from './WriteFailureBanner';

const SHEETS = {
    grid: { title: 'All questions', Content: GridContent },
    submit: { title: 'Submit the exam?', Content: SubmitContent },
    exit: { title: 'Leave the exam?', Content: ExitContent },
    discard: { title: 'Discard this attempt?', Content: DiscardContent },
};

export type SittingSheetName = 'grid' | 'submit' | 'exit' | 'discard';

interface SittingSheetProps {
    name: SittingSheetName;
    session: ExamSession;
    state: ExamSessionState;
    /** Null closes the sheet. */
    onChange(name: SittingSheetName | null): void;
}

interface ContentProps extends Omit<SittingSheetProps, 'name'> {
    closeAndRun(action: () => void): void;
}

/** The sheets of a sitting. They lead to one another, so they share one Sheet. */
export function SittingSheet({ name, session, state, onChange }: SittingSheetProps): ReactElement {
    const { title, Content } = SHEETS[name];

    function closeAndRun(action: () => void): void {
        onChange(null);
        action();
    }

    return (
        <Sheet title={title} onClose={() => onChange(null)}>
            <DoubleTapGuard key={name}>
                <View style={layout.stack}>
                    <Content session={session} state={state} onChange={onChange} closeAndRun={closeAndRun} />
                </View>
            </DoubleTapGuard>
        </Sheet>
    );
}

function GridContent({ session, state, onChange, closeAndRun }: ContentProps): ReactElement {
    const cells = state.answers.map(({ response, isFlagged }, itemIndex) => ({
        itemIndex,
        isFlagged,
        status: getCompletion(session.form.items[itemIndex], response),
    }));
    return (
        <>
            <Button variant="outlined" label="Finish exam" onPress={() => onChange('submit')} />
            <QuestionGrid
                cells={cells}
                currentIndex={state.itemIndex}
                onSelect={(itemIndex) => closeAndRun(() => session.showItem(itemIndex))}
            />
        </>
    );
}

function SubmitContent({ session, state, onChange, closeAndRun }: ContentProps): ReactElement {
    const unfinishedIndexes = listUnfinishedIndexes(session.form, state.answers);
    const reminders = [
        { icon: SquareDashed, noun: 'unfinished question', indexes: unfinishedIndexes },
        { icon: Flag, noun: 'flagged question', indexes: filterAnswerIndexes(state.answers, 'flagged') },
    ].filter(({ indexes }) => indexes.length > 0);
    const advice =
        unfinishedIndexes.length > 0
            ? 'A blank answer earns nothing, so a guess is worth making.'
            : 'You have answered every question.';

    // The sheet stays until the result replaces it. Closing it first would redraw the question beneath.
    async function submitExam(): Promise<void> {
        await session.submitAnswers();
        onChange(null);
    }

    return (
        <>
            <Text variant="reading">{`${advice} Answers cannot be changed after you submit.`}</Text>
            {reminders.length > 0 && (
                <RowGroup>
                    {reminders.map(({ icon, noun, indexes }) => (
                        <LinkRow
                            key={noun}
                            icon={icon}
                            title={formatCount(indexes.length, noun)}
                            detail={`Go to question ${indexes[0] + 1}`}
                            onPress={() => closeAndRun(() => session.showItem(indexes[0]))}
                        />
                    ))}
                </RowGroup>
            )}
            <Button label="Submit exam" onPress={submitExam} />
            <Button variant="text" label="Keep working" onPress={() => onChange(null)} />
        </>
    );
}

function ExitContent({ session, state, onChange, closeAndRun }: ContentProps): ReactElement {
    return (
        <>
            <Text variant="reading">
                The clock keeps running. Come back any time before it ends, or your answers so far will be submitted.
            </Text>
            {state.failedWrite && <WriteFailureBanner failedWrite={state.failedWrite} session={session} />}
            <Button label="Leave for now" onPress={() => closeAndRun(navigateBack)} />
            <Button variant="outlined" label="Finish exam" onPress={() => onChange('submit')} />
            <Button variant="outlined" tone="negative" label="Discard attempt" onPress={() => onChange('discard')} />
            <Button variant="text" label="Keep working" onPress={() => onChange(null)} />
        </>
    );
}

function DiscardContent({ session, onChange, closeAndRun }: ContentProps): ReactElement {
    return (
        <>
            <Text variant="reading">Your answers will be deleted and no result will be kept.</Text>
            <Button tone="negative" label="Discard" onPress={() => closeAndRun(session.discardAnswers)} />
            <Button variant="text" label="Keep working" onPress={() => onChange(null)} />
        </>
    );
}
