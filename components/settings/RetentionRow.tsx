import type { ReactElement } from 'react';
import { DESIRED_RETENTION_RANGE } from '../../lib/settings/settings';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';

interface RetentionRowProps {
    /** From 0 to 1. */
    value: number;
    onChange(desiredRetention: number): void;
}

/** Steps in whole percent, because adding 0.01 repeatedly drifts out of the valid range. */
export function RetentionRow({ value, onChange }: RetentionRowProps): ReactElement {
    return (
        <Row title="Desired retention">
            <Stepper
                label="desired retention"
                value={convertToPercent(value)}
                minimum={convertToPercent(DESIRED_RETENTION_RANGE.minimum)}
                maximum={convertToPercent(DESIRED_RETENTION_RANGE.maximum)}
                formatValue={(percent) => `${percent}%`}
                onChange={(percent) => onChange(percent / 100)}
            />
        </Row>
    );
}

function convertToPercent(ratio: number): number {
    return Math.round(ratio * 100);
}
