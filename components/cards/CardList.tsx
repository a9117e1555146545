import type { ReactElement, Ref } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { Card } from '../../lib/content/types';
import { CardRow } from './CardRow';

const INITIAL_ROW_COUNT = 6;
/** The visible screen plus one above and one below. A change of `cards` redraws this whole window. */
const WINDOW_SIZE_SCREENS = 3;

interface CardListProps {
    cards: readonly Card[];
    showsAnswers?: boolean;
    /** Scrolls with the rows. */
    header?: ReactElement;
    footer?: ReactElement;
    ref?: Ref<FlatList>;
}

/** A virtualized list of CardRows, for a Screen with `scrolls={false}`. */
export function CardList({ cards, showsAnswers, header, footer, ref }: CardListProps): ReactElement {
    return (
        <FlatList
            ref={ref}
            data={cards}
            renderItem={({ item }) => <CardRow card={item} showsAnswer={showsAnswers} />}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            initialNumToRender={INITIAL_ROW_COUNT}
            windowSize={WINDOW_SIZE_SCREENS}
            // A row's sheet is a React descendant of the list, which would otherwise take the first tap on Save report.
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACE.sm },
});
