import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GlossaryEntry } from '../../lib/content/types';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

interface GlossaryTermProps {
    entry: GlossaryEntry;
    showsMeaning?: boolean;
}

export const GlossaryTerm = memo(function GlossaryTerm({
    entry,
    showsMeaning = true,
}: GlossaryTermProps): ReactElement {
    return (
        <View accessible style={layout.tightStack}>
            <Text variant="label">
                <Text variant="action" tone="accent">
                    {entry.acronym}
                </Text>
                {`  ${entry.expansion}`}
            </Text>
            {showsMeaning && <Text tone="neutral">{entry.meaning}</Text>}
        </View>
    );
});
