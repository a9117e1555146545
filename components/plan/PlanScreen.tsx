import { useCallback, useState, type ReactElement } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useStudyData } from '../../hooks/useStudyData';
import { countPlanDays } from '../../lib/plan/examWindow';
import type { PlanRequest } from '../../lib/plan/planner';
import { DEFAULT_MINUTES_PER_DAY, findLatestPlan } from '../../lib/plan/studyPlan';
import { PlanInputStep } from './PlanInputStep';
import { PlanProposalStep } from './PlanProposalStep';

/** Two steps: the exam date and daily time, then the proposal. */
export function PlanScreen(): ReactElement {
    const data = useStudyData();
    const dayCount = countPlanDays(data);
    const [minutesPerDay, setMinutesPerDay] = useState(
        () => findLatestPlan(data.progress)?.minutesPerDay ?? DEFAULT_MINUTES_PER_DAY,
    );
    // A snapshot, so that a sync does not replace the proposal while the user reads it.
    const [request, setRequest] = useState<PlanRequest | null>(null);
    const isRequestCurrent = request !== null && request.dayCount === dayCount && request.data.isPro === data.isPro;
    const showInputStep = useCallback(() => setRequest(null), []);
    useHardwareBack(isRequestCurrent ? showInputStep : undefined);

    const replanWithMinutes = useCallback((minutes: number) => {
        setMinutesPerDay(minutes);
        setRequest((current) => current && { ...current, minutesPerDay: minutes });
    }, []);

    return isRequestCurrent ? (
        <PlanProposalStep request={request} onBack={showInputStep} onTryMinutes={replanWithMinutes} />
    ) : (
        <PlanInputStep
            data={data}
            minutesPerDay={minutesPerDay}
            onChangeMinutes={setMinutesPerDay}
            onSubmit={() => setRequest(dayCount === null ? null : { data, dayCount, minutesPerDay })}
        />
    );
}
