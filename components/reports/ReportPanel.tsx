import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useBank } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import { formatTimestamp } from '../../lib/format/dates';
import { describeReportedCard } from '../../lib/reports/reportFile';
import { REPORT_REASON_LABELS, type CardReport } from '../../lib/reports/reports';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

interface ReportPanelProps {
    report: CardReport;
    onShare(): void;
    onDelete(): void;
}

export function ReportPanel({ report, onShare, onDelete }: ReportPanelProps): ReactElement {
    const bank = useBank();
    const isPro = useIsPro();
    return (
        <Panel testID="report">
            <View style={styles.header}>
                <View style={layout.fill}>
                    <Text variant="heading" headingLevel={2}>
                        {REPORT_REASON_LABELS[report.reason]}
                    </Text>
                    <Text variant="caption" tone="neutral">
                        {formatTimestamp(report.createdAt)}
                    </Text>
                </View>
                <IconButton icon={Share} tone="accent" label="Share report" onPress={onShare} />
                <IconButton icon={Trash2} tone="neutral" label="Delete report" onPress={onDelete} />
            </View>
            <Text tone="neutral" numberOfLines={3}>
                {describeReportedCard(report, bank, isPro)}
            </Text>
            {report.note !== '' && <Text variant="reading">{report.note}</Text>}
        </Panel>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACE.xs, marginRight: -SPACE.md },
});
