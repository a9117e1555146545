import { useDeferredValue, useMemo, useState, type ReactElement, type Ref } from 'react';
import type { FlatList, ListRenderItemInfo } from 'react-native';
import type { Card } from '../../lib/content/types';
import { PanelList } from '../ui/PanelList';
import { CardMenuSheet } from './CardMenuSheet';
import { CardRow } from './CardRow';

/** The rows that fit a phone's viewport. */
const INITIAL_ROW_COUNT = 4;

interface CardListProps {
    cards: readonly Card[];
    showsAnswers?: boolean;
    /** Scrolls with the rows. */
    header?: ReactElement;
    ref?: Ref<FlatList>;
}

/** A virtualized list of CardRows, for a Screen with `scrolls={false}`. */
export function CardList({ cards, showsAnswers, header, ref }: CardListProps): ReactElement {
    // The menu lives outside the rows: the keyboard or a rotation can unmount a row while a report is being typed.
    const [menuCard, setMenuCard] = useState<Card | null>(null);
    // A keystroke re-renders the first rows at once, and the others in a background render.
    const deferredCards = useDeferredValue(cards);
    const renderedCards = useMemo(
        () => [...cards.slice(0, INITIAL_ROW_COUNT), ...deferredCards.slice(INITIAL_ROW_COUNT, cards.length)],
        [cards, deferredCards],
    );
    const deferredShowsAnswers = useDeferredValue(showsAnswers);

    function renderRow({ item, index }: ListRenderItemInfo<Card>): ReactElement {
        const showsAnswer = index < INITIAL_ROW_COUNT ? showsAnswers : deferredShowsAnswers;
        return <CardRow card={item} showsAnswer={showsAnswer} onOpenMenu={setMenuCard} />;
    }

    return (
        <>
            <PanelList
                ref={ref}
                data={renderedCards}
                // Index keys let a keystroke update the rows in place, which costs less than mounting new ones.
                keyExtractor={(_card, index) => String(index)}
                renderItem={renderRow}
                ListHeaderComponent={header}
                initialNumToRender={INITIAL_ROW_COUNT}
            />
            {menuCard && <CardMenuSheet card={menuCard} onClose={() => setMenuCard(null)} />}
        </>
    );
}
