import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { getDomainObjectives, getObjectiveCards } from '../../lib/content/lookups';
import { formatCount } from '../../lib/format/numbers';
import { getUnlockedCards } from '../../lib/purchase/locks';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layout';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { SpacingIllustration } from './SpacingIllustration';

export const INTRO_PANEL_COUNT = 3;

interface IntroPanelProps {
    panelIndex: number;
}

export function IntroPanel({ panelIndex }: IntroPanelProps): ReactElement {
    const catalog = useCatalog();
    const [freeDomain] = catalog.domains.filter((domain) => domain.free);
    const freeCards = formatCount(getUnlockedCards(catalog, false).length, 'card');
    const panels = [
        {
            title: 'Remember it on exam day',
            body: `Saltdeck brings each ${catalog.exam.name} card back just before you would forget it. What you know returns less often, so your time goes to what you don’t.`,
            illustration: <SpacingIllustration />,
        },
        {
            title: `Domain ${freeDomain.order} is free, forever`,
            body: `Study all ${freeCards} of ${freeDomain.title} as flashcards or quizzes. It works offline, with no account and no tracking.`,
            illustration: (
                <RowGroup>
                    {getDomainObjectives(catalog, freeDomain.id).map(({ id, title }) => (
                        <Row key={id} title={`${id} ${title}`}>
                            <Badge tone="accent" label={formatCount(getObjectiveCards(catalog, id).length, 'card')} />
                        </Row>
                    ))}
                </RowGroup>
            ),
        },
        {
            title: 'Unlock the rest once',
            body: `One purchase opens all ${formatCount(catalog.cards.length, 'card')} and the full practice exams. There is no subscription.`,
            illustration: (
                <RowGroup>
                    {catalog.domains.map(({ id, order, title, weight, free }) => (
                        <Row key={id} title={`${order} ${title}`} detail={`${weight}% of the exam`}>
                            {free && <Badge tone="positive" label="Free" />}
                        </Row>
                    ))}
                </RowGroup>
            ),
        },
    ];
    const { title, body, illustration } = panels[panelIndex];
    return (
        <View style={styles.panel}>
            {illustration}
            <View style={layout.stack}>
                <Text variant="display" headingLevel={1}>
                    {title}
                </Text>
                <Text variant="reading" tone="neutral">
                    {body}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xxl, paddingVertical: SPACE.lg },
});
