import type { ReactElement } from 'react';
import { Row, type RowProps } from './Row';
import { ToggleIndicator } from './ToggleIndicator';
import { Touchable } from './Touchable';

interface ToggleRowProps extends Omit<RowProps, 'children'> {
    value: boolean;
    onChange(value: boolean): void;
    disabled?: boolean;
}

/** A switch whose target is the whole row. */
export function ToggleRow({ value, onChange, disabled, ...row }: ToggleRowProps): ReactElement {
    return (
        <Touchable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
            <Row {...row}>
                <ToggleIndicator value={value} />
            </Row>
        </Touchable>
    );
}
