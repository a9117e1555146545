import { useKeepAwake } from 'expo-keep-awake';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useCallback, useState, type ReactElement } from 'react';
import { useExamSession } from '../../hooks/useExamSession';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useHasPainted } from '../../hooks/useHasPainted';
import type { ExamForm } from '../../lib/content/examTypes';
import { countAttempted } from '../../lib/exam/answers';
import type { Sitting } from '../../lib/exam/sitting';
import { ItemInput } from '../exercise/ItemInput';
import { ItemScrollView } from '../question/ItemScrollView';
import { QuestionPrompt } from '../question/QuestionPrompt';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { IconButton } from '../ui/IconButton';
import { KeyboardShortcuts } from '../ui/KeyboardShortcuts';
import { Screen } from '../ui/Screen';
import { SessionBar } from '../ui/SessionBar';
import { FlagButton } from './FlagButton';
import { Pager } from './Pager';
import { SittingSheet, type SittingSheetName } from './SittingSheet';
import { SittingStatus } from './SittingStatus';
import { TimeUpScreen } from './TimeUpScreen';
import { WriteFailureBanner } from './WriteFailureBanner';

interface SittingViewProps {
    form: ExamForm;
    sitting: Sitting;
}

/** The exam itself. It shows no objective, since that can give an answer away. */
export function SittingView({ form, sitting }: SittingViewProps): ReactElement {
    const [state, session] = useExamSession(form, sitting);
    const { itemIndex, answers, isExpired, failedWrite } = state;
    const [sheetName, setSheetName] = useState<SittingSheetName | null>(null);
    const hasPainted = useHasPainted();
    const confirmExit = useCallback(() => setSheetName('exit'), []);
    useHardwareBack(isExpired ? undefined : confirmExit);
    // Releasing a lock that the system never granted would otherwise reject.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    if (isExpired) {
        return <TimeUpScreen hasFailed={failedWrite !== null} onRetry={session.submitAnswers} />;
    }

    const item = form.items[itemIndex];
    const { response, isFlagged } = answers[itemIndex];
    const header = (
        <SessionBar
            progress={countAttempted(answers) / answers.length}
            status={<SittingStatus itemIndex={itemIndex} itemCount={answers.length} timer={session.timer} />}
            doneLabel="Exit"
            onDone={confirmExit}
        >
            <FlagButton isFlagged={isFlagged} onPress={session.toggleFlag} />
            <IconButton icon={LayoutGrid} label="All questions" onPress={() => setSheetName('grid')} />
        </SessionBar>
    );
    const footer = (
        <DoubleTapGuard>
            {failedWrite && <WriteFailureBanner failedWrite={failedWrite} session={session} />}
            <Pager
                position={itemIndex}
                pageCount={answers.length}
                finishLabel="Finish"
                onMove={session.showItem}
                onFinish={() => setSheetName('submit')}
            />
        </DoubleTapGuard>
    );
    return (
        <Screen scrolls={false} header={header} footer={footer}>
            <ItemScrollView key={item.id}>
                <QuestionPrompt question={item} />
                {hasPainted && (
                    <ItemInput item={item} seed={session.seed} response={response} onChange={session.setResponse} />
                )}
            </ItemScrollView>
            <KeyboardShortcuts handlers={{ f: session.toggleFlag }} />
            {sheetName && <SittingSheet name={sheetName} session={session} state={state} onChange={setSheetName} />}
        </Screen>
    );
}
