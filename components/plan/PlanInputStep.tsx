import type { ReactElement } from 'react';
import { useSaveSettings } from '../../hooks/useSave';
import { countDaysUntilExam } from '../../lib/exam/countdown';
import { countPlanDays, MAX_PLAN_DAY_COUNT } from '../../lib/plan/examWindow';
import { summarizePace } from '../../lib/plan/paceMessages';
import { findLatestPlan, MINUTES_PER_DAY_RANGE } from '../../lib/plan/studyPlan';
import type { StudyData } from '../../lib/study/studyData';
import { ExamDateRow } from '../settings/ExamDateRow';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Deferred } from '../ui/Deferred';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { SegmentedPicker } from '../ui/SegmentedPicker';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { PaceBadge } from './PaceBadge';
import { PlanHeader } from './PlanHeader';
import { ReadinessPanel } from './ReadinessPanel';
import { RemovePlanButton } from './RemovePlanButton';

const MINUTE_PRESETS = [15, 30, 45, 60].map((value) => ({ value, label: `${value} min` }));

interface PlanInputStepProps {
    data: StudyData;
    minutesPerDay: number;
    onChangeMinutes(minutesPerDay: number): void;
    onSubmit(): void;
}

/** The plan's two inputs, above where the user stands now. */
export function PlanInputStep({ data, minutesPerDay, onChangeMinutes, onSubmit }: PlanInputStepProps): ReactElement {
    const saveSettings = useSaveSettings();
    const pace = summarizePace(data);
    const hasPlan = findLatestPlan(data.progress) !== null;
    const isExamTooFar = (countDaysUntilExam(data.settings.examDate, data.time.today) ?? 0) > MAX_PLAN_DAY_COUNT;
    const footer = (
        <Button
            label={hasPlan ? 'Update plan' : 'Make a plan'}
            disabled={countPlanDays(data) === null}
            onPress={onSubmit}
        />
    );
    return (
        <Screen header={<PlanHeader stepNumber={1} />} footer={footer}>
            <RowGroup heading="Your exam and your time">
                <ExamDateRow value={data.settings.examDate} onChange={(examDate) => saveSettings({ examDate })} />
                <Row title="Time a day" detail="On average">
                    <Stepper
                        label="minutes a day"
                        value={minutesPerDay}
                        {...MINUTES_PER_DAY_RANGE}
                        formatValue={(minutes) => `${minutes} min`}
                        onChange={onChangeMinutes}
                    />
                </Row>
            </RowGroup>
            <SegmentedPicker
                label="Minutes a day"
                options={MINUTE_PRESETS}
                value={minutesPerDay}
                onChange={onChangeMinutes}
            />
            {isExamTooFar && <Banner tone="info" message="You can make a plan once your exam is within a year." />}
            <Deferred>
                <Panel title="Your pace now" trailing={<PaceBadge status={pace.status} />}>
                    <Text tone="neutral">{pace.message}</Text>
                </Panel>
                <ReadinessPanel data={data} linksToPlan={false} />
                {hasPlan && <RemovePlanButton />}
            </Deferred>
        </Screen>
    );
}
