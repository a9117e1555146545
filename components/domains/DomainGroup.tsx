import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { getDomainObjectives } from '../../lib/content/lookups';
import type { Domain } from '../../lib/content/types';
import { getDomainMastery, getObjectiveMastery } from '../../lib/insights/mastery';
import type { StudyData } from '../../lib/study/studyData';
import { layout } from '../ui/layout';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { MasteryValue } from './MasteryValue';
import { ObjectiveRow } from './ObjectiveRow';

interface DomainGroupProps {
    domain: Domain;
    data: StudyData;
    /** By domain id and by objective id. */
    dueCounts: ReadonlyMap<string, number>;
}

/** An unlocked domain with its objectives. */
export function DomainGroup({ domain, data, dueCounts }: DomainGroupProps): ReactElement {
    const details = [
        `${domain.weight}% of the exam`,
        ...(data.isPro ? [] : ['Free']),
        `${dueCounts.get(domain.id) ?? 0} due`,
    ];
    return (
        <RowGroup>
            <View style={[layout.wrappingRow, styles.header]}>
                <View style={styles.title}>
                    <Text variant="heading" headingLevel={2}>{`${domain.order} ${domain.title}`}</Text>
                    <Text variant="caption" tone="neutral">
                        {details.join(' · ')}
                    </Text>
                </View>
                <MasteryValue mastery={getDomainMastery(data, domain.id)} variant="title" />
            </View>
            {getDomainObjectives(data.catalog, domain.id).map((objective) => (
                <ObjectiveRow
                    key={objective.id}
                    {...getObjectiveMastery(data, objective)}
                    dueCount={dueCounts.get(objective.id)}
                />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    header: { padding: SPACE.lg },
    title: { flexGrow: 1, flexBasis: '70%', gap: 2 },
});
