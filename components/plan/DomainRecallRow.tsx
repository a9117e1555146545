import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../lib/format/numbers';
import type { DomainRecall } from '../../lib/plan/readiness';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface DomainRecallRowProps extends DomainRecall {
    /** Undefined without an exam-day estimate. */
    examRecall?: number;
}

export function DomainRecallRow(props: DomainRecallRowProps): ReactElement {
    const { domain, isLocked, recall, examRecall } = props;
    const weight = `${domain.weight}% of the exam`;
    return (
        <View
            accessible
            role="group"
            aria-label={`${domain.title}, ${weight}: ${describeRecall(props)}`}
            style={styles.row}
        >
            <View style={layout.spreadRow}>
                <View style={layout.shrink}>
                    <Text variant="label">{`${domain.order} ${domain.shortTitle}`}</Text>
                    <Text variant="caption" tone="neutral">
                        {weight}
                    </Text>
                </View>
                <View style={layout.row}>
                    {isLocked && <Icon glyph={Lock} size="small" />}
                    <Text variant="action">{formatPercent(recall)}</Text>
                    {!isLocked && examRecall !== undefined && (
                        <>
                            <Icon glyph={ArrowRight} size="small" />
                            <Text variant="action" tone="accent">
                                {formatPercent(examRecall)}
                            </Text>
                        </>
                    )}
                </View>
            </View>
            <ProgressBar ratio={recall} />
        </View>
    );
}

function describeRecall({ isLocked, recall, examRecall }: DomainRecallRowProps): string {
    if (isLocked) {
        return 'locked, counted as 0%';
    }
    const examClause = examRecall === undefined ? '' : `, ${formatPercent(examRecall)} on exam day`;
    return `${formatPercent(recall)} today${examClause}`;
}

const styles = StyleSheet.create({
    row: { gap: 6 },
});
