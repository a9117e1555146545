import { findById } from '../content/lookups';
import type { Bank } from '../content/types';
import type { TextFile } from '../files/fileService';
import { isObjectiveUnlocked } from '../purchase/locks';
import { REPORT_REASON_LABELS, type CardReport } from './reports';

/** Returns the card's objective and prompt, unless a content update has removed the card or a refund has locked it. */
export function describeReportedCard(report: CardReport, bank: Bank, isPro: boolean): string {
    const card = findById(bank.cards, report.cardId);
    if (!card) {
        return 'This card is no longer in Saltdeck.';
    }
    const isUnlocked = isObjectiveUnlocked(bank, card.objectiveId, isPro);
    return `${card.objectiveId} · ${isUnlocked ? card.prompt : 'This card is in a locked domain.'}`;
}

/** Plain text, so that any mail or chat app can show it. */
export function createReportFile(reports: readonly CardReport[], bank: Bank, isPro: boolean): TextFile {
    return {
        name: reports.length === 1 ? 'saltdeck-card-report.txt' : 'saltdeck-card-reports.txt',
        mimeType: 'text/plain',
        textParts: [reports.map((report) => formatReport(report, bank, isPro)).join('\n')],
    };
}

function formatReport(report: CardReport, bank: Bank, isPro: boolean): string {
    return [
        'Saltdeck card report',
        `Card: ${describeReportedCard(report, bank, isPro)}`,
        `Reason: ${REPORT_REASON_LABELS[report.reason]}`,
        `Note: ${report.note || 'None'}`,
        `Card ID: ${report.cardId}`,
        `Content version: ${report.contentVersion}`,
        `Created: ${new Date(report.createdAt).toISOString()}`,
        '',
    ].join('\n');
}
