import type { ReactElement } from 'react';
import { formatPercent } from '../../lib/format/numbers';
import { Text, type TextVariant } from '../ui/Text';

interface MasteryValueProps {
    mastery: number | null;
    /** The size of the percentage. */
    variant: TextVariant;
}

export function MasteryValue({ mastery, variant }: MasteryValueProps): ReactElement {
    return mastery === null ? (
        <Text variant="caption" tone="neutral">
            Not started
        </Text>
    ) : (
        <Text variant={variant}>{formatPercent(mastery)}</Text>
    );
}
