import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import type { GlossaryEntry } from '../../lib/content/types';
import { GlossaryTerm } from './GlossaryTerm';

interface DefinitionPanelProps {
    entries: readonly GlossaryEntry[];
}

/** Defines the query above the cards. Several entries go without their meanings, which keeps the cards in view. */
export function DefinitionPanel({ entries }: DefinitionPanelProps): ReactElement {
    const palette = usePalette();
    return (
        <View role="group" aria-label="Definition" style={[styles.panel, { backgroundColor: palette.tint.accent }]}>
            {entries.map((entry) => (
                <GlossaryTerm key={entry.acronym + entry.expansion} entry={entry} showsMeaning={entries.length === 1} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACE.sm, borderRadius: CORNER.panel, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
