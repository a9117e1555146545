import { useState, type ReactElement } from 'react';
import { useReportDraft } from '../../hooks/useReportDraft';
import type { Card } from '../../lib/content/types';
import { ReportSheetContent } from '../reports/ReportSheetContent';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CardActions } from './CardActions';

interface CardMenuSheetProps {
    card: Card;
    onClose(): void;
}

/** A card's actions. The report form replaces them in the same sheet. */
export function CardMenuSheet({ card, onClose }: CardMenuSheetProps): ReactElement {
    const [isReporting, setIsReporting] = useState(false);
    const draft = useReportDraft(card, onClose);
    return (
        <Sheet title={isReporting ? 'Report card' : 'Card options'} onClose={draft.requestClose}>
            {isReporting ? (
                <ReportSheetContent card={card} draft={draft} onClose={onClose} />
            ) : (
                <>
                    <Text tone="neutral" numberOfLines={2}>
                        {card.prompt}
                    </Text>
                    <DoubleTapGuard>
                        <CardActions card={card} onReport={() => setIsReporting(true)} onClose={onClose} />
                    </DoubleTapGuard>
                </>
            )}
        </Sheet>
    );
}
