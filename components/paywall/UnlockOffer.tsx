import BookOpen from 'lucide-react-native/icons/book-open';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCatalog } from '../../hooks/useContent';
import { getDomainObjectives, getObjectiveCards } from '../../lib/content/lookups';
import type { Domain } from '../../lib/content/types';
import { formatCount } from '../../lib/format/numbers';
import { sumBy } from '../../lib/util/math';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

/** What the purchase opens, with figures from the bank. */
export function UnlockOffer(): ReactElement {
    const catalog = useCatalog();
    const paidDomains = catalog.domains.filter((domain) => !domain.free);
    const countCards = ({ id }: Domain): number =>
        sumBy(getDomainObjectives(catalog, id), (objective) => getObjectiveCards(catalog, objective.id).length);
    const paidCards = formatCount(sumBy(paidDomains, countCards), 'more card');
    const paidWeight = sumBy(paidDomains, (domain) => domain.weight);
    return (
        <>
            <View style={styles.summary}>
                <Text variant="display">Study the whole exam</Text>
                <Text variant="reading" tone="neutral">
                    {`Pay once for ${paidCards}, covering the other ${paidWeight}% of the exam. There is no subscription.`}
                </Text>
            </View>
            <RowGroup heading="Domains you unlock">
                {paidDomains.map((domain) => (
                    <Row
                        key={domain.id}
                        title={`${domain.order} ${domain.title}`}
                        detail={`${domain.weight}% of the exam`}
                    >
                        <Badge tone="accent" label={formatCount(countCards(domain), 'card')} />
                    </Row>
                ))}
            </RowGroup>
            <RowGroup heading="Also included">
                <Row
                    icon={Timer}
                    title="Full practice exams"
                    detail={`${catalog.exam.questionCount} fresh questions in ${catalog.exam.durationMinutes} minutes`}
                />
                <Row icon={BookOpen} title="Primers and exercises" detail="Short reads and hands-on practice" />
            </RowGroup>
        </>
    );
}

const styles = StyleSheet.create({
    summary: { gap: SPACE.sm, paddingVertical: SPACE.sm },
});
