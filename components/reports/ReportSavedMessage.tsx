import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { SHARE_FAILED_MESSAGE, useShareReports } from '../../hooks/useShareReports';
import type { CardReport } from '../../lib/reports/reports';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { StatusMessage } from '../ui/StatusMessage';

interface ReportSavedMessageProps {
    report: CardReport;
    onDone(): void;
}

export function ReportSavedMessage({ report, onDone }: ReportSavedMessageProps): ReactElement {
    const shareReports = useShareReports();
    // A toast would be hidden behind the sheet.
    const [hasShareFailed, setHasShareFailed] = useState(false);

    function shareReport(): void {
        setHasShareFailed(false);
        shareReports([report]).catch(() => setHasShareFailed(true));
    }

    return (
        <StatusMessage
            icon={CircleCheck}
            tone="positive"
            title="Report saved"
            message="Nothing is sent unless you share it. Your reports are kept in Settings."
        >
            {hasShareFailed && <Banner tone="negative" message={SHARE_FAILED_MESSAGE} />}
            <DoubleTapGuard>
                <Button label="Share report" icon={Share} onPress={shareReport} />
                <Button label="Not now" variant="text" onPress={onDone} />
            </DoubleTapGuard>
        </StatusMessage>
    );
}
