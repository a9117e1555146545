import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { QUESTION_STATUSES, type QuestionStatus } from './examLabels';

/** Below this window width, six columns would make a cell narrower than a touch target. */
const SIX_COLUMN_MIN_WIDTH = 340;
const CELL_INSET = 3;

interface GridCell {
    itemIndex: number;
    status: QuestionStatus;
    isFlagged: boolean;
}

interface QuestionGridProps {
    cells: readonly GridCell[];
    currentIndex: number;
    onSelect(itemIndex: number): void;
}

/** Numbered cells that jump to a question, under a count of each status. */
export function QuestionGrid({ cells, currentIndex, onSelect }: QuestionGridProps): ReactElement {
    const phoneColumnCount = useWindowDimensions().width < SIX_COLUMN_MIN_WIDTH ? 5 : 6;
    const columnCount = useIsTablet() ? 10 : phoneColumnCount;
    const columnStyle = { width: `${Math.floor(10_000 / columnCount) / 100}%` } as const;
    return (
        <View style={layout.stack}>
            <Text tone="neutral" centered>
                {summarizeCells(cells)}
            </Text>
            <View style={styles.grid}>
                {cells.map((cell) => (
                    <View key={cell.itemIndex} style={[styles.column, columnStyle]}>
                        <QuestionCell {...cell} isCurrent={cell.itemIndex === currentIndex} onSelect={onSelect} />
                    </View>
                ))}
            </View>
        </View>
    );
}

/** Returns "12 answered · 78 unanswered · 2 flagged". */
function summarizeCells(cells: readonly GridCell[]): string {
    const statusCounts = Object.entries(QUESTION_STATUSES).map(([status, { label }]) => ({
        label: label.toLowerCase(),
        count: cells.filter((cell) => cell.status === status).length,
    }));
    return [...statusCounts, { label: 'flagged', count: cells.filter((cell) => cell.isFlagged).length }]
        .filter(({ count }) => count > 0)
        .map(({ label, count }) => `${count} ${label}`)
        .join(' · ');
}

interface QuestionCellProps extends GridCell {
    isCurrent: boolean;
    onSelect(itemIndex: number): void;
}

function QuestionCell({ itemIndex, status, isFlagged, isCurrent, onSelect }: QuestionCellProps): ReactElement {
    const palette = usePalette();
    const { label, tone, icon } = QUESTION_STATUSES[status];
    const colors = useSurfaceColors(tone);
    const nameParts = [`Question ${itemIndex + 1}`, label, isFlagged && 'Flagged', isCurrent && 'Current'];
    return (
        <Touchable
            aria-label={nameParts.filter(Boolean).join(', ')}
            onPress={() => onSelect(itemIndex)}
            style={[
                styles.cell,
                colors,
                status === 'unanswered' && styles.unansweredCell,
                isCurrent && [styles.currentCell, { borderColor: palette.text }],
            ]}
        >
            <Text variant="action" tone={tone}>
                {itemIndex + 1}
            </Text>
            {icon && status !== 'correct' && <Icon glyph={icon} size="small" tone={tone} />}
            {isFlagged && (
                <View style={[styles.flag, { backgroundColor: palette.tint.streak }]}>
                    <Icon glyph={Flag} size="small" tone="streak" />
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
    column: { padding: CELL_INSET },
    cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: CORNER.control },
    unansweredCell: { borderStyle: 'dashed' },
    currentCell: { borderWidth: 2, borderStyle: 'solid' },
    flag: { position: 'absolute', top: -6, right: -5, padding: 2, borderRadius: CORNER.round },
});
