import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactElement } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useSave } from '../../hooks/useSave';
import { useProgress } from '../../hooks/useStudyData';
import type { CardSummary } from '../../lib/content/types';
import { setCardStarred, setCardSuspended } from '../../lib/journal/actions';
import { isCardStarred, isCardSuspended } from '../../lib/journal/progress';
import { openPrimer } from '../shell/navigation';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';

interface CardActionsProps {
    card: CardSummary;
    onReport(): void;
    onClose(): void;
}

/** Names the objective by its code only: the menu opens before the reveal, and the title can give the answer away. */
export function CardActions({ card, onReport, onClose }: CardActionsProps): ReactElement {
    const store = useUserStore();
    const save = useSave();
    const showToast = useToast();
    const progress = useProgress();
    const isStarred = isCardStarred(progress, card.id);
    const isSuspended = isCardSuspended(progress, card.id);

    async function toggleStar(): Promise<void> {
        onClose();
        if (await save(setCardStarred(store, card.id, !isStarred))) {
            showToast(isStarred ? 'Star removed.' : 'Card starred.');
        }
    }

    async function toggleSuspension(): Promise<void> {
        onClose();
        if (await save(setCardSuspended(store, card.id, !isSuspended))) {
            showToast(isSuspended ? 'Card unsuspended.' : 'Card suspended. Search lists it under Suspended.');
        }
    }

    function showPrimer(): void {
        onClose();
        openPrimer(card.objectiveId);
    }

    return (
        <RowGroup>
            <LinkRow
                icon={isStarred ? StarOff : Star}
                title={isStarred ? 'Remove star' : 'Star'}
                trailingIcon={null}
                onPress={toggleStar}
            />
            <LinkRow
                icon={isSuspended ? CirclePlay : CirclePause}
                title={isSuspended ? 'Unsuspend' : 'Suspend'}
                label={isSuspended ? 'Unsuspend' : 'Suspend'}
                detail={isSuspended ? 'Bring it back to Study and Quiz' : 'Leave it out of Study and Quiz'}
                trailingIcon={null}
                onPress={toggleSuspension}
            />
            <LinkRow icon={Flag} title="Report" onPress={onReport} />
            <LinkRow icon={BookOpen} title={`Read the primer for ${card.objectiveId}`} onPress={showPrimer} />
        </RowGroup>
    );
}
