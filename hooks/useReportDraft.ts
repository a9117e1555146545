import { useState } from 'react';
import { useUserStore } from '../contexts/UserStoreContext';
import type { Card } from '../lib/content/types';
import { saveReport, type CardReport, type ReportReason } from '../lib/reports/reports';

type SaveStatus = 'idle' | 'invalid' | 'saving' | 'failed';

export interface ReportDraft {
    reason: ReportReason | null;
    note: string;
    saveStatus: SaveStatus;
    savedReport: CardReport | null;
    isConfirmingDiscard: boolean;
    setReason(reason: ReportReason): void;
    setNote(note: string): void;
    saveDraft(): Promise<void>;
    /** Calls `onClose`, unless that would lose a note: then it opens or dismisses the confirmation. */
    requestClose(): void;
    cancelDiscard(): void;
}

/** A report being written. The sheet's owner holds it, because closing the sheet depends on it. */
export function useReportDraft(card: Card, onClose: () => void): ReportDraft {
    const store = useUserStore();
    const [reason, setReason] = useState<ReportReason | null>(null);
    const [note, setNote] = useState('');
    const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
    const [savedReport, setSavedReport] = useState<CardReport | null>(null);
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

    async function saveDraft(): Promise<void> {
        if (reason === null) {
            setSaveStatus('invalid');
            return;
        }
        setSaveStatus('saving');
        try {
            setSavedReport(await saveReport(store, card, { reason, note }));
        } catch {
            setSaveStatus('failed');
        }
    }

    function requestClose(): void {
        if (savedReport === null && note.trim() !== '') {
            setIsConfirmingDiscard(!isConfirmingDiscard);
        } else {
            onClose();
        }
    }

    return {
        reason,
        note,
        saveStatus,
        savedReport,
        isConfirmingDiscard,
        setReason,
        setNote,
        saveDraft,
        requestClose,
        cancelDiscard: () => setIsConfirmingDiscard(false),
    };
}
