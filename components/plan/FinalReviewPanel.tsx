import type { ReactElement } from 'react';
import { formatDuration } from '../../lib/format/durations';
import { formatCount } from '../../lib/format/numbers';
import type { FinalReviewOffer } from '../../lib/plan/finalReview';
import { openStudySession } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface FinalReviewPanelProps {
    offer: FinalReviewOffer;
}

export function FinalReviewPanel({ offer: { cardIds, durationMs, plannedMs } }: FinalReviewPanelProps): ReactElement {
    const advice =
        plannedMs > 0
            ? `Your plan has ${formatDuration(plannedMs)} left for them today.`
            : 'Go over them if you have time to spare.';
    return (
        <Panel
            title="Final review"
            trailing={<Text variant="caption" tone="neutral">{`about ${formatDuration(durationMs)}`}</Text>}
        >
            <Text tone="neutral">{`These are the cards you are most likely to forget by exam day. ${advice}`}</Text>
            <Button
                variant="outlined"
                label={`Review ${formatCount(cardIds.length, 'weakest card')}`}
                onPress={() => openStudySession({ cardIds })}
            />
        </Panel>
    );
}
