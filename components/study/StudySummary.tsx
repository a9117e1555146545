import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useReturnToHome } from '../../hooks/useReturnToHome';
import { useStudyTime } from '../../hooks/useStudyData';
import { formatDuration } from '../../lib/format/durations';
import { formatCount, formatNumber, formatPercent } from '../../lib/format/numbers';
import type { ReviewLog } from '../../lib/journal/entries';
import { getDueSeenCards } from '../../lib/study/activeCards';
import { getCaughtUpMessage } from '../../lib/study/caughtUpMessage';
import { buildSessionQueue } from '../../lib/study/sessionQueue';
import { computeSessionTotals } from '../../lib/study/sessionTotals';
import type { StudyData, StudyScope } from '../../lib/study/studyData';
import { navigateBack } from '../shell/navigation';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { IconButton } from '../ui/IconButton';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { StatusMessage, type StatusMessageProps } from '../ui/StatusMessage';

interface StudySummaryProps {
    sessionData: StudyData;
    scope: StudyScope;
    logs: readonly ReviewLog[];
    onContinue(): void;
    onUndo(): void;
    children: ReactNode;
}

/** The end of a session. It offers Continue whenever cards are due, also when they fall due while it is open. */
export function StudySummary({
    sessionData,
    scope,
    logs,
    onContinue,
    onUndo,
    children,
}: StudySummaryProps): ReactElement {
    const data = { ...sessionData, time: useStudyTime() };
    const readyCount = buildSessionQueue(data, scope, logs).length;
    const totals = computeSessionTotals(logs);
    const returnToHome = useReturnToHome();
    const header = isNarrowScope(scope) && (
        <IconButton icon={ArrowLeft} label="Back" onPress={navigateBack} style={styles.backButton} />
    );
    const footer = (
        <DoubleTapGuard>
            {totals && <Button variant="text" label="Undo last grade" onPress={onUndo} />}
            {readyCount > 0 && <Button variant="outlined" label="Continue" onPress={onContinue} />}
            <Button label="Finish" onPress={returnToHome} />
        </DoubleTapGuard>
    );
    return (
        <Screen header={header} footer={footer}>
            <View style={styles.center}>
                <StatusMessage headingLevel={1} {...describeSessionEnd(data, scope, readyCount, logs.length > 0)} />
                {totals && (
                    <Panel>
                        <MetricRow>
                            <Metric value={formatNumber(totals.cardCount)} label="Cards reviewed" />
                            <Metric value={formatPercent(totals.accuracy)} label="Accuracy" />
                            <Metric value={formatDuration(totals.durationMs)} label="Time spent" />
                        </MetricRow>
                    </Panel>
                )}
                {children}
            </View>
        </Screen>
    );
}

function isNarrowScope({ objectiveId, cardIds }: StudyScope): boolean {
    return objectiveId !== undefined || cardIds !== undefined;
}

function describeSessionEnd(
    data: StudyData,
    scope: StudyScope,
    readyCount: number,
    hasGrades: boolean,
): StatusMessageProps {
    if (readyCount > 0) {
        const message = `${formatCount(readyCount, 'card is', 'cards are')} ready when you are.`;
        return { icon: Coffee, title: 'Session summary', message };
    }
    // Finishing an objective, or a chosen set such as the 50 most overdue, can leave other cards due.
    const otherDueCount = isNarrowScope(scope) && hasGrades ? getDueSeenCards(data).length : 0;
    if (otherDueCount > 0) {
        const message = `${formatCount(otherDueCount, 'other card is', 'other cards are')} still due.`;
        return { icon: CircleCheck, tone: 'positive', title: 'Session complete', message };
    }
    return { icon: CircleCheck, tone: 'positive', title: 'All caught up', message: getCaughtUpMessage(data, scope) };
}

const styles = StyleSheet.create({
    backButton: { alignSelf: 'flex-start', marginLeft: -SPACE.md },
    center: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
});
