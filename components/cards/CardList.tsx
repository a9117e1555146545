import { useState, type ReactElement, type Ref } from 'react';
import type { FlatList } from 'react-native';
import type { Card } from '../../lib/content/types';
import { PanelList } from '../ui/PanelList';
import { CardMenuSheet } from './CardMenuSheet';
import { CardRow } from './CardRow';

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
    return (
        <>
            <PanelList
                ref={ref}
                data={cards}
                // Index keys let a keystroke update the rows in place, which costs less than mounting new ones.
                keyExtractor={(_card, index) => String(index)}
                renderItem={({ item }) => <CardRow card={item} showsAnswer={showsAnswers} onOpenMenu={setMenuCard} />}
                ListHeaderComponent={header}
                initialNumToRender={INITIAL_ROW_COUNT}
            />
            {menuCard && <CardMenuSheet card={menuCard} onClose={() => setMenuCard(null)} />}
        </>
    );
}
