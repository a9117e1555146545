import { memo, type ReactElement } from 'react';
import type { ExamForecast } from '../../lib/plan/examForecast';
import type { PlanProposal } from '../../lib/plan/planner';
import { MINUTE_MS } from '../../lib/util/time';
import { computeValueAxis } from '../charts/valueAxis';
import { ComparisonChartPanel } from './ComparisonChartPanel';

interface ProposalChartsProps {
    proposal: PlanProposal;
}

export const ProposalCharts = memo(function ProposalCharts({
    proposal: { plan, current, proposed },
}: ProposalChartsProps): ReactElement {
    const minutes = { current: listDailyMinutes(current), proposed: listDailyMinutes(proposed) };
    return (
        <>
            <ComparisonChartPanel
                title="Daily minutes"
                startDay={plan.startDay}
                series={minutes}
                maximum={computeValueAxis([...minutes.current, ...minutes.proposed]).maximum}
                initialIndex={minutes.proposed.indexOf(Math.max(...minutes.proposed))}
                formatValue={(value) => `${Math.round(value)} min`}
            />
            <ComparisonChartPanel
                title="Estimated recall"
                startDay={plan.startDay}
                series={{ current: listRecallPercents(current), proposed: listRecallPercents(proposed) }}
                maximum={100}
                initialIndex={proposed.dailyRecall.length - 1}
                formatValue={(value) => `${Math.round(value)}%`}
            />
        </>
    );
});

function listDailyMinutes(forecast: ExamForecast): number[] {
    return forecast.days.map((day) => day.durationMs / MINUTE_MS);
}

function listRecallPercents(forecast: ExamForecast): number[] {
    return forecast.dailyRecall.map((recall) => 100 * recall);
}
