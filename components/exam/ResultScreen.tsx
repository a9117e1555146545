import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useProgress } from '../../hooks/useStudyData';
import { findExamResult } from '../../lib/exam/examResults';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Banner } from '../ui/Banner';
import { Deferred } from '../ui/Deferred';
import { Screen } from '../ui/Screen';
import { TitleBar } from '../ui/TitleBar';
import { ResultSummary } from './ResultSummary';
import { ReviewLinks } from './ReviewLinks';
import { ScoreBreakdown } from './ScoreBreakdown';
import { WeakObjectivesPanel } from './WeakObjectivesPanel';

/** The scores of one result. It holds no question text, so it needs no unlock. */
export function ResultScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const result = findExamResult(useProgress(), id);
    if (!result) {
        return <NotFoundScreen />;
    }
    return (
        <Screen header={<TitleBar title={result.formTitle} />}>
            {result.timedOut && <Banner tone="caution" message="Time ran out, so your answers were submitted." />}
            <ResultSummary result={result} />
            <Deferred>
                <ReviewLinks result={result} />
                <WeakObjectivesPanel answers={result.answers} />
                <ScoreBreakdown answers={result.answers} />
            </Deferred>
        </Screen>
    );
}
