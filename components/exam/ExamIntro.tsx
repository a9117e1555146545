import type { ReactElement } from 'react';
import { memo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useOpenSitting } from '../../hooks/useOpenSitting';
import { useSave } from '../../hooks/useSave';
import { useProgress } from '../../hooks/useStudyData';
import type { ExamForm } from '../../lib/content/examTypes';
import { createShuffleSeed } from '../../lib/exam/displayOrder';
import { hasTakenForm } from '../../lib/exam/examResults';
import { startSitting, type Sitting } from '../../lib/exam/sitting';
import { formatNumber } from '../../lib/format/numbers';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { TitleBar } from '../ui/TitleBar';
import { ConflictingSittingPanel } from './ConflictingSittingPanel';
import { ExamRules } from './ExamRules';

interface ExamIntroProps {
    form: ExamForm;
    onStarted(sitting: Sitting): void;
}

/** What to expect, before the timer starts. */
export const ExamIntro = memo(function ExamIntro({ form, onStarted }: ExamIntroProps): ReactElement {
    const store = useUserStore();
    const { random } = useServices();
    const save = useSave();
    const conflictingSitting = useOpenSitting(form.id);
    const hasConflict = conflictingSitting !== null;
    const isRetake = hasTakenForm(useProgress(), form.id);

    function startExam(): void {
        void save(startSitting(store, form, createShuffleSeed(random)).then(onStarted));
    }

    const footer = (
        <DoubleTapGuard key={String(hasConflict)}>
            <Button label={isRetake ? 'Start retake' : 'Start exam'} disabled={hasConflict} onPress={startExam} />
        </DoubleTapGuard>
    );
    return (
        <Screen header={<TitleBar title={form.title} dismissIcon="close" />} footer={footer}>
            {hasConflict && <ConflictingSittingPanel sitting={conflictingSitting} />}
            <Panel>
                <MetricRow>
                    <Metric value={formatNumber(form.items.length)} label="Questions" />
                    <Metric value={formatNumber(form.durationMinutes)} label="Minutes" />
                </MetricRow>
            </Panel>
            {isRetake && (
                <Banner
                    tone="info"
                    message="You have seen these questions before, so this score will be labeled as a retake."
                />
            )}
            <ExamRules />
        </Screen>
    );
});
