import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { formatDayLabel } from '../../lib/format/studyDays';
import { getWeekDays } from '../../lib/insights/streak';
import type { Progress } from '../../lib/journal/progress';
import type { StudyDay } from '../../lib/scheduling/studyDay';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Seven days share the width, so their labels scale only a little. */
const MAX_FONT_SCALE = 1.15;

interface StudyWeekProps {
    progress: Progress;
    today: StudyDay;
}

/** This week's days. A studied day shows a flame, and today is outlined. */
export function StudyWeek({ progress, today }: StudyWeekProps): ReactElement {
    const palette = usePalette();

    function describeDay(day: StudyDay, isStudied: boolean): string {
        const name = day === today ? 'Today' : formatDayLabel(day, 'weekdayAndDate');
        return day > today ? name : `${name}: ${isStudied ? 'studied' : 'not studied'}`;
    }

    return (
        <View role="group" aria-label="This week" style={styles.week}>
            {getWeekDays(today).map((day) => {
                const isStudied = progress.activityByDay.has(day);
                const backgroundColor = isStudied ? palette.tint.streak : palette.tint.neutral;
                const borderColor = day === today ? palette.foreground.streak : backgroundColor;
                return (
                    <View key={day} accessible role="img" aria-label={describeDay(day, isStudied)} style={styles.day}>
                        <Text
                            variant={day === today ? 'tag' : 'caption'}
                            tone={day === today ? 'streak' : 'neutral'}
                            centered
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                        >
                            {formatDayLabel(day, 'weekday')}
                        </Text>
                        <View style={[styles.marker, { backgroundColor, borderColor }]}>
                            {isStudied ? (
                                <Icon glyph={Flame} tone="streak" />
                            ) : (
                                <Text variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                                    {formatDayLabel(day, 'dayOfMonth')}
                                </Text>
                            )}
                        </View>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row', gap: SPACE.xs },
    day: { flex: 1, gap: SPACE.xs },
    marker: {
        minHeight: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderRadius: CORNER.control,
    },
});
