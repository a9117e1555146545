import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { useStudyTime } from '../../hooks/useStudyData';
import { countAttempted } from '../../lib/exam/answers';
import { advanceTimer, getRemainingMs } from '../../lib/exam/examTimer';
import type { Sitting } from '../../lib/exam/sitting';
import { formatDuration } from '../../lib/format/durations';
import { Badge } from '../ui/Badge';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface OpenSittingPanelProps {
    sitting: Sitting;
    /** Buttons. */
    children: ReactNode;
}

/** The exam in progress, with its remaining time. */
export function OpenSittingPanel({ sitting, children }: OpenSittingPanelProps): ReactElement {
    const { formTitle, timer, answers } = sitting;
    const remainingMs = getRemainingMs(advanceTimer(timer, useStudyTime().now));
    const timeLabel = remainingMs > 0 ? `${formatDuration(remainingMs)} left` : 'Time is up';
    const attemptedCount = countAttempted(answers);
    return (
        <Panel title={formTitle} trailing={<Badge tone="caution" icon={Timer} label={timeLabel} />}>
            <Text tone="neutral">{`In progress · ${attemptedCount} of ${answers.length} attempted`}</Text>
            <ProgressBar ratio={attemptedCount / answers.length} />
            {children}
        </Panel>
    );
}
