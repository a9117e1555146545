import type { ReactElement } from 'react';
import type { ReportDraft } from '../../hooks/useReportDraft';
import type { Card } from '../../lib/content/types';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ReportForm } from './ReportForm';
import { ReportSavedMessage } from './ReportSavedMessage';

interface ReportSheetContentProps {
    card: Card;
    draft: ReportDraft;
    onClose(): void;
}

/** The current step of a report. All steps share one sheet, because iOS shows one Modal at a time. */
export function ReportSheetContent({ card, draft, onClose }: ReportSheetContentProps): ReactElement {
    if (draft.savedReport) {
        return <ReportSavedMessage report={draft.savedReport} onDone={onClose} />;
    }
    if (draft.isConfirmingDiscard) {
        return (
            <>
                <Text role="alert" variant="reading" centered>
                    Discard this report? Your note will be lost.
                </Text>
                <Button label="Keep editing" onPress={draft.cancelDiscard} />
                <Button label="Discard" variant="text" tone="negative" onPress={onClose} />
            </>
        );
    }
    return <ReportForm card={card} draft={draft} />;
}
