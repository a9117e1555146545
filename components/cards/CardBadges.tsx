import Pause from 'lucide-react-native/icons/pause';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { CARD_STATE_LABELS } from '../../constants/labels';
import { useProgress } from '../../hooks/useStudyData';
import { isCardStarred, isCardSuspended } from '../../lib/journal/progress';
import { getStateName } from '../../lib/scheduling/scheduler';
import { Badge } from '../ui/Badge';

interface CardBadgesProps {
    cardId: string;
}

/** A card's state and marks. It subscribes to progress itself, so that a write does not re-render whole rows. */
export function CardBadges({ cardId }: CardBadgesProps): ReactElement {
    const progress = useProgress();
    return (
        <>
            <Badge {...CARD_STATE_LABELS[getStateName(progress.cardStates.get(cardId))]} />
            {isCardSuspended(progress, cardId) && <Badge label="Suspended" icon={Pause} />}
            {isCardStarred(progress, cardId) && <Badge label="Starred" icon={Star} tone="accent" />}
        </>
    );
}
