import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useRecord } from '../../hooks/useRecord';
import { useSave } from '../../hooks/useSave';
import { SHARE_FAILED_MESSAGE, useShareReports } from '../../hooks/useShareReports';
import { deleteReport, REPORTS_RECORD, type CardReport } from '../../lib/reports/reports';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { PanelList } from '../ui/PanelList';
import { Screen } from '../ui/Screen';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { ReportPanel } from './ReportPanel';

export function ReportsScreen(): ReactElement {
    const store = useUserStore();
    const save = useSave();
    const showToast = useToast();
    const shareReports = useShareReports();
    const reports = [...useRecord(REPORTS_RECORD)].sort((left, right) => right.createdAt - left.createdAt);
    const [reportToDelete, setReportToDelete] = useState<CardReport | null>(null);

    function handleShare(selectedReports: readonly CardReport[]): void {
        shareReports(selectedReports).catch(() => showToast(SHARE_FAILED_MESSAGE));
    }

    function handleDelete(report: CardReport): void {
        setReportToDelete(null);
        void save(deleteReport(store, report.id));
    }

    const listHeader =
        reports.length > 0 ? (
            <Text tone="neutral">Reports stay on this device until you share them.</Text>
        ) : (
            <StatusMessage
                icon={Flag}
                title="No reports"
                message="If a card looks wrong, open its menu and choose Report. Your reports are kept here, ready to share."
            />
        );
    const footer = reports.length > 1 && (
        <Button label={`Share all ${reports.length} reports`} icon={Share} onPress={() => handleShare(reports)} />
    );
    return (
        <Screen scrolls={false} header={<TitleBar title="Card reports" />} footer={footer}>
            <PanelList
                data={reports}
                renderItem={({ item }) => (
                    <ReportPanel
                        report={item}
                        onShare={() => handleShare([item])}
                        onDelete={() => setReportToDelete(item)}
                    />
                )}
                ListHeaderComponent={listHeader}
            />
            {reportToDelete && (
                <ConfirmSheet
                    destructive
                    title="Delete this report?"
                    message="The report and its note are removed from this device. The card stays as it is."
                    confirmLabel="Delete"
                    onConfirm={() => handleDelete(reportToDelete)}
                    onCancel={() => setReportToDelete(null)}
                />
            )}
        </Screen>
    );
}
