import CircleCheck from 'lucide-react-native/icons/circle-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { CARD_STATE_LABELS, QUEUE_GROUPS } from '../../constants/labels';
import { formatDuration } from '../../lib/format/durations';
import { formatCount, formatNumber } from '../../lib/format/numbers';
import { estimateQueueDurationMs } from '../../lib/insights/reviewDurations';
import { getCaughtUpMessage } from '../../lib/study/caughtUpMessage';
import { countTodaysQueue } from '../../lib/study/queue';
import type { StudyData } from '../../lib/study/studyData';
import { MINUTE_MS } from '../../lib/util/time';
import { openExamList } from '../exam/examNavigation';
import { QuizButton } from '../quiz/QuizButton';
import { openStudySession } from '../shell/navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';
import { Metric, MetricRow } from '../ui/Metric';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface QueuePanelProps {
    data: StudyData;
}

/** Today's queue and the ways to start on it. */
export function QueuePanel({ data }: QueuePanelProps): ReactElement {
    const counts = countTodaysQueue(data);
    const dueCount = counts.learning + counts.review;

    if (dueCount + counts.new === 0) {
        return (
            <Panel title="All caught up" trailing={<Icon glyph={CircleCheck} tone="positive" />}>
                <Text tone="neutral">{getCaughtUpMessage(data)}</Text>
                <PracticeButtons />
            </Panel>
        );
    }

    const duration = formatDuration(Math.max(MINUTE_MS, estimateQueueDurationMs(data.progress, counts)));
    return (
        <Panel
            title={
                dueCount > 0 ? `${formatCount(dueCount, 'card')} due` : `${formatCount(counts.new, 'new card')} ready`
            }
            trailing={<Text variant="caption" tone="neutral">{`about ${duration}`}</Text>}
        >
            <MetricRow>
                {QUEUE_GROUPS.map((group) => (
                    <Metric key={group} value={formatNumber(counts[group])} {...CARD_STATE_LABELS[group]} />
                ))}
            </MetricRow>
            <Button label="Study" onPress={() => openStudySession()} />

            <PracticeButtons />
        </Panel>
    );
}

const PracticeButtons = memo(function PracticeButtons(): ReactElement {
    return (
        <ButtonRow>
            <QuizButton />
            <Button variant="outlined" icon={Timer} label="Practice exam" onPress={openExamList} />
        </ButtonRow>
    );
});
