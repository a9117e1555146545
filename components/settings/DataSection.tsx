import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecord';
import { formatCount } from '../../lib/format/numbers';
import { REPORTS_RECORD } from '../../lib/reports/reports';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { ResetSheet } from './ResetSheet';

export function DataSection(): ReactElement {
    const reportCount = useRecord(REPORTS_RECORD).length;
    const [isResetOpen, setIsResetOpen] = useState(false);
    return (
        <>
            <RowGroup heading="Your data">
                <LinkRow
                    icon={Archive}
                    title="Backup"
                    detail="Export or restore your progress"
                    onPress={() => router.navigate('/backup')}
                />
                <LinkRow
                    icon={Flag}
                    title="Card reports"
                    detail={reportCount === 0 ? 'None yet' : formatCount(reportCount, 'report')}
                    onPress={() => router.navigate('/reports')}
                />
                <LinkRow
                    icon={Eraser}
                    tone="negative"
                    title="Reset progress"
                    trailingIcon={null}
                    onPress={() => setIsResetOpen(true)}
                />
            </RowGroup>
            {isResetOpen && <ResetSheet onClose={() => setIsResetOpen(false)} />}
        </>
    );
}
