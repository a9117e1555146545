import type { ReactElement, Ref } from 'react';
import type { FlatList } from 'react-native';
import type { Card } from '../../lib/content/types';
import { PanelList } from '../ui/PanelList';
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
    return (
        <PanelList
            ref={ref}
            data={cards}
            // Index keys let a keystroke update the rows in place, which costs less than mounting new ones.
            keyExtractor={(_card, index) => String(index)}
            renderItem={({ item }) => <CardRow card={item} showsAnswer={showsAnswers} />}
            ListHeaderComponent={header}
            initialNumToRender={INITIAL_ROW_COUNT}
        />
    );
}
