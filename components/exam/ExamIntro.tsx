import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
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
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { TitleBar } from '../ui/TitleBar';
import { ConflictingSittingPanel } from './ConflictingSittingPanel';

const RULES = [
    {
        icon: Puzzle,
        title: 'Hands-on exercises come first',
        detail: 'They earn partial credit. A wrong answer costs no more than a blank one.',
    },
    {
        icon: Flag,
        title: 'Flag, skip and go back',
        detail: 'You can change any answer until you submit.',
    },
    {
        icon: EyeOff,
        title: 'No feedback until the end',
        detail: 'Then every answer is explained.',
    },
    {
        icon: Timer,
        title: 'The clock does not pause',
        detail: 'It keeps running if you leave. When the time is up, your answers are submitted.',
    },
];

interface ExamIntroProps {
    form: ExamForm;
    onStarted(sitting: Sitting): void;
}

/** What to expect, before the timer starts. */
export function ExamIntro({ form, onStarted }: ExamIntroProps): ReactElement {
    const store = useUserStore();
    const { random } = useServices();
    const save = useSave();
    const openSitting = useOpenSitting();
    const hasConflict = openSitting !== null && openSitting.formId !== form.id;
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
            {hasConflict && <ConflictingSittingPanel sitting={openSitting} />}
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
            <RowGroup heading="How it works">
                {RULES.map((rule) => (
                    <Row key={rule.title} {...rule} />
                ))}
            </RowGroup>
        </Screen>
    );
}
