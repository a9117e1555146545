import type { ReactElement } from 'react';
import type { RestorePreview } from '../../lib/backup/backupActions';
import { formatCount } from '../../lib/format/numbers';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

interface AdditionsGroupProps {
    preview: RestorePreview;
}

export function AdditionsGroup({ preview }: AdditionsGroupProps): ReactElement {
    const { reviewCount, eventCount, reportCount } = preview;
    return (
        <RowGroup heading="Will be added" footnote="The progress that is already on this device is kept.">
            <Row title={formatCount(reviewCount, 'review')} />
            {eventCount > 0 && (
                <Row
                    title={formatCount(eventCount, 'other change')}
                    detail="Stars, suspensions, undos, and exam and exercise results"
                />
            )}
            {reportCount > 0 && <Row title={formatCount(reportCount, 'card report')} />}
        </RowGroup>
    );
}
