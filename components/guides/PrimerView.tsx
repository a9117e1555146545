import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useCatalog, useResource } from '../../hooks/useContent';
import { getObjective } from '../../lib/content/lookups';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { Deferred } from '../ui/Deferred';
import { Divider } from '../ui/Divider';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { TermRow } from './TermRow';

interface PrimerViewProps {
    objectiveId: string;
}

/** A short introduction to an objective, with the terms that are easily confused. */
export function PrimerView({ objectiveId }: PrimerViewProps): ReactElement {
    const objective = getObjective(useCatalog(), objectiveId);
    const { primers } = useResource(useServices().content.guides);
    const primer = primers.find((candidate) => candidate.objectiveId === objectiveId);
    if (!primer) {
        return <NotFoundScreen />;
    }
    return (
        <Screen header={<TitleBar title="Primer" />}>
            <Panel style={styles.article}>
                <View style={layout.tightStack}>
                    <Text variant="title" headingLevel={2}>{`${objective.id} ${objective.title}`}</Text>
                    <Text variant="reading" tone="neutral">
                        {primer.summary}
                    </Text>
                </View>
                <Divider />
                {primer.sections.map(({ heading, body }) => (
                    <View key={heading} style={layout.tightStack}>
                        <Text variant="heading" headingLevel={3}>
                            {heading}
                        </Text>
                        <Text variant="reading">{body}</Text>
                    </View>
                ))}
            </Panel>
            <Deferred>
                {primer.contrasts.map(({ heading, terms }) => (
                    <RowGroup key={heading} heading={heading}>
                        {terms.map(({ term, cue }) => (
                            <TermRow key={term} term={term} detail={cue} />
                        ))}
                    </RowGroup>
                ))}
                {primer.sources.length > 0 && (
                    <View style={[layout.tightStack, styles.sources]}>
                        <Text variant="tag" tone="neutral" headingLevel={2}>
                            Sources
                        </Text>
                        {primer.sources.map((source) => (
                            <Text key={source} variant="caption" tone="neutral">
                                {source}
                            </Text>
                        ))}
                    </View>
                )}
            </Deferred>
        </Screen>
    );
}

const styles = StyleSheet.create({
    article: { gap: 20 },
    sources: { padding: SPACE.xs },
});
