interface CardMenuButtonProps {
    cardId: string;
}

export function CardMenuButton(_props: CardMenuButtonProps): null {
    return null;
}
