import { memo, useDeferredValue, type ReactElement } from 'react';
import { formatCount } from '../../lib/format/numbers';
import { formatDayLabel } from '../../lib/format/studyDays';
import type { DailyCount } from '../../lib/insights/recentActivity';
import type { StudyDay } from '../../lib/scheduling/studyDay';
import { BarChartPanel } from '../charts/BarChartPanel';

const AXIS_LABEL_INTERVAL_DAYS = 7;

interface ReviewsChartProps {
    reviewsPerDay: readonly DailyCount[];
    today: StudyDay;
}

export const ReviewsChart = memo(function ReviewsChart({ reviewsPerDay, today }: ReviewsChartProps): ReactElement {
    const studiedDayCount = reviewsPerDay.filter(({ count }) => count > 0).length;
    // Formatting thirty dates can wait, because the bars are drawn after the first paint.
    const plottedDays = useDeferredValue(reviewsPerDay, []);

    function getAxisLabel(day: StudyDay): string | undefined {
        if (day === today) {
            return 'Today';
        }
        return (today - day) % AXIS_LABEL_INTERVAL_DAYS === 0 ? formatDayLabel(day, 'date') : undefined;
    }

    return (
        <BarChartPanel
            title="Reviews per day"
            summary={`Studied on ${studiedDayCount} of the last ${reviewsPerDay.length} days`}
            bars={plottedDays.map(({ day, count }) => ({
                label: formatDayLabel(day, 'weekdayAndDate'),
                axisLabel: getAxisLabel(day),
                value: count,
            }))}
            formatValue={(count) => formatCount(count, 'review')}
        />
    );
});
