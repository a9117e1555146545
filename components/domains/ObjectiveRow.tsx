import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { ObjectiveMastery } from '../../lib/insights/mastery';
import { openObjective } from '../shell/navigation';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MasteryValue } from './MasteryValue';

interface ObjectiveRowProps extends ObjectiveMastery {
    dueCount?: number;
}

/** An objective with its mastery. It opens the objective. */
export const ObjectiveRow = memo(function ObjectiveRow({
    objective,
    mastery,
    missedCount,
    dueCount = 0,
}: ObjectiveRowProps): ReactElement {
    return (
        <Touchable onPress={() => openObjective(objective.id)} style={[layout.row, styles.row]}>
            <View style={styles.body}>
                <View style={layout.wrappingRow}>
                    <Text variant="label" style={styles.title}>{`${objective.id} ${objective.title}`}</Text>
                    {dueCount > 0 && <Badge tone="positive" label={`${dueCount} due`} />}
                    <MasteryValue mastery={mastery} variant="action" />
                </View>
                {missedCount > 0 && (
                    <Text
                        variant="caption"
                        tone="neutral"
                        style={styles.missedCount}
                    >{`${missedCount} missed last time`}</Text>
                )}
                <ProgressBar ratio={mastery ?? 0} />
            </View>
            <Icon glyph={ChevronRight} />
        </Touchable>
    );
});

const styles = StyleSheet.create({
    row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
    body: { flex: 1, gap: 6 },
    missedCount: { marginTop: -SPACE.xs },
    title: { flexGrow: 1, flexBasis: '50%' },
});
