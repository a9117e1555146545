import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

interface PageTitleProps {
    title: string;
    subtitle?: string;
    trailing?: ReactNode;
}

/** The large title at the top of a tab. */
export function PageTitle({ title, subtitle, trailing }: PageTitleProps): ReactElement {
    return (
        <View style={layout.spreadRow}>
            <View style={layout.shrink}>
                <Text variant="display" headingLevel={1}>
                    {title}
                </Text>
                {subtitle !== undefined && <Text tone="neutral">{subtitle}</Text>}
            </View>
            {trailing}
        </View>
    );
}
