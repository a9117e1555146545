import type { Card } from '../content/types';
import { updateRecord, type UserStore } from '../journal/userStore';
import { defineRecord } from '../storage/records';

export const REPORT_REASONS = ['wrong', 'ambiguous', 'typo', 'other'] as const;
export const MAX_REPORT_NOTE_LENGTH = 500;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
    wrong: 'Wrong',
    ambiguous: 'Ambiguous',
    typo: 'Typo',
    other: 'Other',
};

export interface CardReport {
    id: string;
    cardId: string;
    reason: ReportReason;
    note: string;
    /** Epoch milliseconds. */
    createdAt: number;
    /** The card's version when it was reported. */
    contentVersion: number;
}

export type ReportInput = Pick<CardReport, 'reason' | 'note'>;

/** In no particular order. Reports are never synced: they leave the device only through the share sheet. */
export const REPORTS_RECORD = defineRecord<readonly CardReport[]>('reports', []);

export async function saveReport(store: UserStore, card: Card, input: ReportInput): Promise<CardReport> {
    const note = input.note.trim();
    if (note.length > MAX_REPORT_NOTE_LENGTH) {
        throw new RangeError(`note has ${note.length} characters; the maximum is ${MAX_REPORT_NOTE_LENGTH}`);
    }
    const report: CardReport = {
        id: store.createId(),
        cardId: card.id,
        reason: input.reason,
        note,
        createdAt: store.clock.now(),
        contentVersion: card.contentVersion,
    };
    await updateRecord(store, REPORTS_RECORD, (reports) => [...reports, report]);
    return report;
}

export function deleteReport(store: UserStore, reportId: string): Promise<void> {
    return updateRecord(store, REPORTS_RECORD, (reports) => reports.filter((report) => report.id !== reportId));
}
