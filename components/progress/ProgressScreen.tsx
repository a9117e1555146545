import { useMemo, type ReactElement } from 'react';
import { useStudyData } from '../../hooks/useStudyData';
import { computeRecentActivity } from '../../lib/insights/recentActivity';
import { countStreakDays } from '../../lib/insights/streak';
import { ExamHistoryPanel } from '../exam/ExamHistoryPanel';
import { ReadinessPanel } from '../plan/ReadinessPanel';
import { openStudySession } from '../shell/navigation';
import { Banner } from '../ui/Banner';
import { Columns } from '../ui/Columns';
import { Deferred } from '../ui/Deferred';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';
import { CardStatesPanel } from './CardStatesPanel';
import { ForecastChart } from './ForecastChart';
import { OverviewPanel } from './OverviewPanel';
import { ReviewsChart } from './ReviewsChart';
import { TodayPanel } from './TodayPanel';
import { WeakestObjectivesPanel } from './WeakestObjectivesPanel';

export function ProgressScreen(): ReactElement {
    const data = useStudyData();
    const { progress } = data;
    const { today } = data.time;
    const activity = useMemo(() => computeRecentActivity(progress, today), [progress, today]);
    return (
        <Screen wide>
            <PageTitle title="Progress" />
            {progress.activityByDay.size === 0 && (
                <Banner
                    tone="info"
                    message="No reviews yet. These figures fill in as you study."
                    action={{ label: 'Start studying', onPress: () => openStudySession() }}
                />
            )}
            <OverviewPanel activity={activity} streakDays={countStreakDays(progress, today)} />
            <Columns>
                <ReviewsChart reviewsPerDay={activity.reviewsPerDay} today={today} />
            </Columns>
            <Deferred>
                <Columns>
                    <WeakestObjectivesPanel data={data} />
                    <ForecastChart data={data} />
                </Columns>
                <Columns>
                    <TodayPanel progress={progress} today={today} />
                    <CardStatesPanel progress={progress} isPro={data.isPro} />
                </Columns>
                <Columns>
                    <ReadinessPanel data={data} />
                    <ExamHistoryPanel />
                </Columns>
            </Deferred>
        </Screen>
    );
}
