import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '../../constants/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export interface RowProps {
    title: string;
    detail?: string;
    icon?: LucideIcon;
    tone?: Tone;
    /** A value or control at the end of the row. It moves below the title when the two do not fit. */
    children?: ReactNode;
}

/** One line of a RowGroup. */
export function Row({ title, detail, icon, tone, children }: RowProps): ReactElement {
    return (
        <View style={styles.row}>
            {icon && <Icon glyph={icon} tone={tone} />}
            <View style={styles.text}>
                <Text variant="label" tone={tone}>
                    {title}
                </Text>
                {detail !== undefined && (
                    <Text variant="caption" tone="neutral">
                        {detail}
                    </Text>
                )}
            </View>
            {children !== undefined && <View style={[layout.row, styles.trailing]}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        columnGap: SPACE.md,
        rowGap: SPACE.xs,
        paddingHorizontal: SPACE.lg,
        paddingVertical: 10,
    },
    text: { flexGrow: 1, flexBasis: '35%', gap: 2 },
    trailing: { maxWidth: '100%' },
});
