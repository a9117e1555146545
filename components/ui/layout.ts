import { StyleSheet } from 'react-native';
import { READING_WIDTH, SPACE } from '../../constants/theme';

/** The flex arrangements that many components share. */
export const layout = StyleSheet.create({
    fill: { flex: 1, minWidth: 0 },
    grow: { flexGrow: 1 },
    shrink: { flexShrink: 1, minWidth: 0 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
    spreadRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACE.sm,
    },
    tightStack: { gap: SPACE.xs },
    stack: { gap: SPACE.md },
    readingColumn: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.lg },
});
