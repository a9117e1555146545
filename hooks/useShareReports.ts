import { useServices } from '../contexts/ServicesContext';
import { createReportFile } from '../lib/reports/reportFile';
import type { CardReport } from '../lib/reports/reports';
import { useBank } from './useContent';
import { useIsPro } from './useRecord';

export const SHARE_FAILED_MESSAGE = 'Sharing did not open. Nothing was lost, so you can try again.';

/** Opens the share sheet with `reports` as one text file. */
export function useShareReports(): (reports: readonly CardReport[]) => Promise<void> {
    const { files } = useServices();
    const bank = useBank();
    const isPro = useIsPro();
    return (reports) => files.shareFile(createReportFile(reports, bank, isPro));
}
