import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useState, type ReactElement } from 'react';
import { useBank } from '../../hooks/useContent';
import { getCard } from '../../lib/content/lookups';
import type { Card } from '../../lib/content/types';
import { IconButton } from '../ui/IconButton';
import { CardMenuSheet } from './CardMenuSheet';

interface CardMenuButtonProps {
    cardId: string;
}

export const CardMenuButton = memo(function CardMenuButton({ cardId }: CardMenuButtonProps): ReactElement {
    const bank = useBank();
    // An open menu keeps its card when `cardId` changes, so that a report is never filed against the next card.
    const [menuCard, setMenuCard] = useState<Card | null>(null);
    return (
        <>
            <IconButton
                icon={EllipsisVertical}
                label="Card options"
                onPress={() => setMenuCard(getCard(bank, cardId))}
            />
            {menuCard && <CardMenuSheet card={menuCard} onClose={() => setMenuCard(null)} />}
        </>
    );
});
