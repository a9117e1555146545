import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import type { PaceStatus } from '../../lib/plan/paceMessages';
import { Badge } from '../ui/Badge';

const BADGES: Record<PaceStatus, { label: string; tone: Tone }> = {
    noDate: { label: 'No date', tone: 'neutral' },
    examToday: { label: 'Exam day', tone: 'accent' },
    datePassed: { label: 'Date passed', tone: 'neutral' },
    onTrack: { label: 'On track', tone: 'positive' },
    coreOnly: { label: 'Core covered', tone: 'caution' },
    behind: { label: 'Behind', tone: 'negative' },
};

interface PaceBadgeProps {
    status: PaceStatus;
}

export function PaceBadge({ status }: PaceBadgeProps): ReactElement {
    return <Badge {...BADGES[status]} />;
}
