import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface LinkRowProps extends RowProps {
    onPress(): void;
    /** Null for a row that acts without opening anything. */
    trailingIcon?: LucideIcon | null;
    disabled?: boolean;
    /** Replaces the row's text as its accessible name. */
    label?: string;
}

/** A row that opens something or runs an action. */
export function LinkRow({
    onPress,
    trailingIcon = ChevronRight,
    disabled,
    label,
    children,
    ...row
}: LinkRowProps): ReactElement {
    return (
        <Touchable aria-label={label} disabled={disabled} onPress={onPress}>
            <Row {...row}>
                {children}
                {trailingIcon && <Icon glyph={trailingIcon} />}
            </Row>
        </Touchable>
    );
}
