import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, type Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { Icon } from './Icon';
import { Text } from './Text';

export interface StatusMessageProps {
    icon: LucideIcon;
    title: string;
    /** Says what happened and what to do next. */
    message?: string;
    tone?: Tone;
    headingLevel?: 1 | 2;
    /** Buttons. */
    children?: ReactNode;
}

/** A centered empty, finished or error state. */
export function StatusMessage({
    icon,
    title,
    message,
    tone = 'accent',
    headingLevel = 2,
    children,
}: StatusMessageProps): ReactElement {
    const palette = usePalette();
    return (
        <View style={styles.container}>
            <View style={[styles.iconCircle, { backgroundColor: palette.tint[tone] }]}>
                <Icon glyph={icon} size="large" tone={tone} />
            </View>
            <Text variant="title" headingLevel={headingLevel} centered>
                {title}
            </Text>
            {message !== undefined && (
                <Text tone="neutral" centered>
                    {message}
                </Text>
            )}
            {children !== undefined && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: SPACE.sm, paddingVertical: SPACE.lg },
    iconCircle: { alignSelf: 'center', padding: SPACE.lg, borderRadius: CORNER.round },
    actions: { gap: SPACE.sm, marginTop: SPACE.sm },
});
