import type { ReactElement } from 'react';
import { NEW_PER_DAY_RANGE } from '../../lib/settings/settings';
import { Row } from '../ui/Row';
import { Stepper } from '../ui/Stepper';

interface NewCardLimitRowProps {
    value: number;
    onChange(newPerDay: number): void;
}

export function NewCardLimitRow({ value, onChange }: NewCardLimitRowProps): ReactElement {
    return (
        <Row title="New cards a day">
            <Stepper label="new cards a day" value={value} {...NEW_PER_DAY_RANGE} onChange={onChange} />
        </Row>
    );
}
