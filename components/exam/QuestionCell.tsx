import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FLAGGED_LABEL, QUESTION_STATUSES, type QuestionStatus } from './examLabels';

export interface GridCell {
    itemIndex: number;
    status: QuestionStatus;
    isFlagged: boolean;
}

interface QuestionCellProps extends GridCell {
    isCurrent: boolean;
    onSelect(itemIndex: number): void;
}

/** Color is not the only signal: an answered cell is solid, and one that needs attention has an icon. */
export function QuestionCell({ itemIndex, status, isFlagged, isCurrent, onSelect }: QuestionCellProps): ReactElement {
    const palette = usePalette();
    const { label, tone, icon } = QUESTION_STATUSES[status];
    const colors = useSurfaceColors(status === 'unanswered' ? undefined : tone);
    const isSolid = status === 'answered';
    const nameParts = [`Question ${itemIndex + 1}`, label, isFlagged && FLAGGED_LABEL.label, isCurrent && 'Current'];
    return (
        <Touchable
            aria-label={nameParts.filter(Boolean).join(', ')}
            onPress={() => onSelect(itemIndex)}
            style={[
                styles.cell,
                colors,
                isSolid && { backgroundColor: palette.foreground[tone] },
                isCurrent && [styles.currentCell, { borderColor: palette.text }],
            ]}
        >
            <Text variant="action" tone={tone} style={isSolid && { color: palette.textOnFill }}>
                {itemIndex + 1}
            </Text>
            {icon && status !== 'correct' && <Icon glyph={icon} size="small" tone={tone} />}
            {isFlagged && (
                <View style={[styles.flag, { backgroundColor: palette.tint[FLAGGED_LABEL.tone] }]}>
                    <Icon glyph={FLAGGED_LABEL.icon} size="small" tone={FLAGGED_LABEL.tone} />
                </View>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    cell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: CORNER.control },
    currentCell: { borderWidth: 3 },
    flag: { position: 'absolute', top: -6, right: -5, padding: 2, borderRadius: CORNER.round },
});
