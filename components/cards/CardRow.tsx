import type { Card } from '../../lib/content/types';

interface CardRowProps {
    card: Card;
}

export function CardRow(_props: CardRowProps): null {
    return null;
}
