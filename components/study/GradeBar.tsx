import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRADE_LABELS } from '../../constants/labels';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useStudyTime } from '../../hooks/useStudyData';
import { formatCount } from '../../lib/format/numbers';
import { AGAIN, EASY, GOOD, HARD, type Grade } from '../../lib/scheduling/grade';
import { previewInterval } from '../../lib/study/gradePreview';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const UNIT_ABBREVIATIONS = { minute: 'm', day: 'd' };

/** Shared by the reveal button and the grades, so that the card keeps its size on reveal. */
const BAR_HEIGHT = 60;

interface RevealButtonProps {
    onPress(): void;
}

export function RevealButton({ onPress }: RevealButtonProps): ReactElement {
    return <Button label="Show answer" onPress={onPress} style={styles.reveal} />;
}

interface GradeBarProps {
    cardId: string;
    onGrade(grade: Grade): void;
}

/** The four grades with their intervals. With large text they wrap into two pairs. */
export function GradeBar({ cardId, onGrade }: GradeBarProps): ReactElement {
    const palette = usePalette();
    const store = useUserStore();
    // A new study day changes the intervals, and the labels must match what a tap would save.
    useStudyTime();

    function renderButton(grade: Grade): ReactElement {
        const { label, tone } = GRADE_LABELS[grade];
        const { amount, unit } = previewInterval(store, cardId, grade);
        return (
            <Touchable
                aria-label={`${label}, ${formatCount(amount, unit)}`}
                onPress={() => onGrade(grade)}
                style={[styles.grade, { backgroundColor: palette.tint[tone] }]}
            >
                <Text variant="caption" tone={tone}>{`${amount}${UNIT_ABBREVIATIONS[unit]}`}</Text>
                <Text variant="heading" tone={tone}>
                    {label}
                </Text>
            </Touchable>
        );
    }

    return (
        <View style={layout.wrappingRow}>
            <View style={styles.pair}>
                {renderButton(AGAIN)}
                {renderButton(HARD)}
            </View>
            <View style={styles.pair}>
                {renderButton(GOOD)}
                {renderButton(EASY)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    reveal: { minHeight: BAR_HEIGHT },
    pair: { flexGrow: 1, flexDirection: 'row', gap: SPACE.sm },
    grade: {
        flexGrow: 1,
        minWidth: 64,
        minHeight: BAR_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACE.xs,
        borderRadius: CORNER.control,
    },
});
