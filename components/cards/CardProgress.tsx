import type { ReactElement } from 'react';
import { useReviewHistory } from '../../hooks/useReviewHistory';
import { useProgress } from '../../hooks/useStudyData';
import { isCardSuspended } from '../../lib/journal/progress';
import { Banner } from '../ui/Banner';
import { Deferred } from '../ui/Deferred';
import { Panel } from '../ui/Panel';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { ForgettingCurvePanel } from './ForgettingCurvePanel';
import { MemoryPanel } from './MemoryPanel';
import { ReviewHistoryGroup } from './ReviewHistoryGroup';

interface CardProgressProps {
    cardId: string;
}

/** How well the user knows one card, and the reviews that led there. */
export function CardProgress({ cardId }: CardProgressProps): ReactElement {
    const progress = useProgress();
    const { value: history, hasFailed, retryLoad } = useReviewHistory(cardId);
    const cardState = progress.cardStates.get(cardId);
    if (!cardState) {
        return (
            <Panel title="Not studied yet">
                <Text tone="neutral">
                    After your first review, this card’s due date, chance of recall and history appear here.
                </Text>
            </Panel>
        );
    }
    return (
        <>
            <MemoryPanel cardState={cardState} isSuspended={isCardSuspended(progress, cardId)} />
            {hasFailed && (
                <Banner
                    tone="negative"
                    message="This card’s history could not be read."
                    action={{ label: 'Try again', onPress: retryLoad }}
                />
            )}
            {!history && !hasFailed && <Spinner />}
            {history && history.length > 0 && (
                <Deferred>
                    <ForgettingCurvePanel history={history} />
                    <ReviewHistoryGroup history={history} />
                </Deferred>
            )}
        </>
    );
}
