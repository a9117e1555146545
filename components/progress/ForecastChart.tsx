import type { ReactElement } from 'react';
import { formatCount } from '../../lib/format/numbers';
import { formatDayLabel } from '../../lib/format/studyDays';
import { computeDueForecast, FORECAST_DAY_COUNT } from '../../lib/insights/dueForecast';
import type { StudyData } from '../../lib/study/studyData';
import { sumBy } from '../../lib/util/math';
import { BarChartPanel } from '../charts/BarChartPanel';

interface ForecastChartProps {
    data: StudyData;
}

export function ForecastChart({ data }: ForecastChartProps): ReactElement {
    const forecast = computeDueForecast(data);
    const totalCount = sumBy(forecast, ({ count }) => count);
    return (
        <BarChartPanel
            title={`Due in the next ${FORECAST_DAY_COUNT} days`}
            summary={`${formatCount(totalCount, 'card')} in all`}
            bars={forecast.map(({ day, count }) => ({
                label: formatDayLabel(day, 'weekdayAndDate'),
                axisLabel: day === data.time.today ? 'Today' : formatDayLabel(day, 'weekday'),
                value: count,
            }))}
            formatValue={(count) => formatCount(count, 'card')}
        />
    );
}
