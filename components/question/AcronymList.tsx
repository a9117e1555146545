import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useBank } from '../../hooks/useContent';
import { Text } from '../ui/Text';

interface AcronymListProps {
    glossaryIndexes: readonly number[];
}

/** The expansions of a question's acronyms, shown after the answer. */
export function AcronymList({ glossaryIndexes }: AcronymListProps): ReactElement | null {
    const palette = usePalette();
    const { glossary } = useBank();
    if (glossaryIndexes.length === 0) {
        return null;
    }
    return (
        <View style={[styles.list, { backgroundColor: palette.tint.neutral, borderColor: palette.hairline }]}>
            {glossaryIndexes.map((index) => (
                <Text key={index} variant="caption" tone="neutral">
                    <Text variant="tag">{glossary[index].acronym}</Text>
                    {`  ${glossary[index].expansion}`}
                </Text>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.sm, padding: SPACE.md, borderWidth: 1, borderRadius: CORNER.control },
});
