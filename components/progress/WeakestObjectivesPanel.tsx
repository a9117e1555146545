import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { getObjectiveMastery, rankWeakestObjectives } from '../../lib/insights/mastery';
import type { StudyData } from '../../lib/study/studyData';
import { ObjectiveRow } from '../domains/ObjectiveRow';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const TITLE = 'Weakest objectives';
const ROW_COUNT = 5;

interface WeakestObjectivesPanelProps {
    data: StudyData;
}

export function WeakestObjectivesPanel({ data }: WeakestObjectivesPanelProps): ReactElement {
    const objectives = rankWeakestObjectives(data).slice(0, ROW_COUNT);
    return (
        <Panel flush role="group" aria-label={TITLE} style={layout.grow}>
            <View style={styles.heading}>
                <Text variant="heading" headingLevel={2}>
                    {TITLE}
                </Text>
                <Text variant="caption" tone="neutral">
                    Ranked by expected mastery a week from now
                </Text>
            </View>
            {objectives.map((objective) => (
                <Fragment key={objective.id}>
                    <Divider />
                    <ObjectiveRow {...getObjectiveMastery(data, objective)} />
                </Fragment>
            ))}
        </Panel>
    );
}

const styles = StyleSheet.create({
    heading: { gap: 2, padding: SPACE.lg, paddingBottom: SPACE.md },
});
