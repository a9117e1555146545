import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layout';
import { FLAGGED_LABEL, QUESTION_STATUSES } from './examLabels';
import { QuestionCell, type GridCell } from './QuestionCell';

const CELL_INSET = 3;
const MIN_SLOT_SIZE = MIN_TOUCH_SIZE + 2 * CELL_INSET;
/** As many as fit the widest sheet. */
const MAX_COLUMN_COUNT = 10;
/** The other cells are drawn while the sheet slides in. Their space is reserved from the start. */
const INITIAL_CELL_COUNT = 14;

interface QuestionGridProps {
    cells: readonly GridCell[];
    currentIndex: number;
    onSelect(itemIndex: number): void;
}

/** Numbered cells that jump to a question, under a legend that counts each status. */
export function QuestionGrid({ cells, currentIndex, onSelect }: QuestionGridProps): ReactElement {
    const renderedCount = useDeferredValue(cells.length, INITIAL_CELL_COUNT);
    const availableWidth = useWindowDimensions().width - 2 * SPACE.lg;
    const columnCount = Math.min(Math.floor(availableWidth / MIN_SLOT_SIZE), MAX_COLUMN_COUNT);
    // Just under 100, so that rounding cannot wrap the last column.
    const slotWidth = { width: `${99.9 / columnCount}%` } as const;
    return (
        <View style={layout.stack}>
            <GridLegend cells={cells} />
            <View style={styles.grid}>
                {cells.map((cell, position) => (
                    <View key={cell.itemIndex} style={[styles.slot, slotWidth]}>
                        {position < renderedCount && (
                            <QuestionCell {...cell} isCurrent={cell.itemIndex === currentIndex} onSelect={onSelect} />
                        )}
                    </View>
                ))}
            </View>
        </View>
    );
}

interface GridLegendProps {
    cells: readonly GridCell[];
}

function GridLegend({ cells }: GridLegendProps): ReactElement {
    const statusEntries = Object.entries(QUESTION_STATUSES).map(([status, badge]) => ({
        badge,
        count: cells.filter((cell) => cell.status === status).length,
    }));
    const flaggedEntry = { badge: FLAGGED_LABEL, count: cells.filter((cell) => cell.isFlagged).length };
    return (
        <View style={[layout.wrappingRow, styles.legend]}>
            {[...statusEntries, flaggedEntry]
                .filter(({ count }) => count > 0)
                .map(({ badge, count }) => (
                    <Badge key={badge.label} {...badge} label={`${count} ${badge.label.toLowerCase()}`} />
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { justifyContent: 'center' },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
    slot: { minHeight: MIN_SLOT_SIZE, padding: CELL_INSET },
});
