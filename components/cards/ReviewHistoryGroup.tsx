import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { GRADE_LABELS } from '../../constants/labels';
import { describeInterval } from '../../lib/cardHistory/descriptions';
import type { PastReview } from '../../lib/cardHistory/reviewHistory';
import { formatTimestamp } from '../../lib/format/dates';
import type { ReviewMode } from '../../lib/journal/entries';
import { Badge } from '../ui/Badge';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const PAGE_SIZE = 10;
const MODE_LABELS: Record<ReviewMode, string> = { flash: 'Flashcard', quiz: 'Quiz' };

interface ReviewHistoryGroupProps {
    history: readonly PastReview[];
}

/** A card's reviews, newest first, a page at a time. */
export function ReviewHistoryGroup({ history }: ReviewHistoryGroupProps): ReactElement {
    const [rowCount, setRowCount] = useState(PAGE_SIZE);
    const shownReviews = history.slice(-rowCount).reverse();
    return (
        <RowGroup heading="Review history">
            {shownReviews.map(({ log, cardState }) => (
                <Row
                    key={log.id}
                    title={formatTimestamp(log.reviewedAt)}
                    detail={`${MODE_LABELS[log.mode]} · next in ${describeInterval(cardState)}`}
                >
                    <Badge {...GRADE_LABELS[log.grade]} />
                </Row>
            ))}
            {history.length > rowCount && (
                <LinkRow
                    title="Show older reviews"
                    tone="accent"
                    trailingIcon={ChevronDown}
                    onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                />
            )}
        </RowGroup>
    );
}
