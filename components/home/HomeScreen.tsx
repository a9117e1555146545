import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStudyData } from '../../hooks/useStudyData';
import { countDaysUntilExam } from '../../lib/exam/countdown';
import { formatCount } from '../../lib/format/numbers';
import { countStreakDays } from '../../lib/insights/streak';
import { HomePlanPanels } from '../plan/HomePlanPanels';
import { Badge } from '../ui/Badge';
import { Deferred } from '../ui/Deferred';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';
import { NeedsWorkGroup } from './NeedsWorkGroup';
import { QueuePanel } from './QueuePanel';

export const HomeScreen = memo(function HomeScreen(): ReactElement {
    const data = useStudyData();
    const streak = formatCount(countStreakDays(data.progress, data.time.today), 'day');
    const daysUntilExam = countDaysUntilExam(data.settings.examDate, data.time.today);
    const { name, code } = data.catalog.exam;
    return (
        <Screen>
            <PageTitle
                title="Today"
                subtitle={daysUntilExam === null ? `${name} ${code}` : describeCountdown(daysUntilExam)}
                trailing={
                    <View accessible role="group" aria-label={`Streak: ${streak}`}>
                        <Badge large icon={Flame} tone="streak" label={streak} />
                    </View>
                }
            />
            <QueuePanel data={data} />
            <Deferred>
                <HomePlanPanels data={data} />
                <NeedsWorkGroup data={data} />
            </Deferred>
        </Screen>
    );
});

function describeCountdown(daysUntilExam: number): string {
    if (daysUntilExam < 0) {
        return 'Your exam date has passed';
    }
    return daysUntilExam === 0 ? 'Your exam is today' : `${formatCount(daysUntilExam, 'day')} until your exam`;
}
