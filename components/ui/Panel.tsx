import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useColorStyles } from '../../hooks/useColorStyles';
import { layout } from './layout';
import { Text } from './Text';

interface PanelProps extends ViewProps {
    title?: string;
    /** Drawn opposite the title. */
    trailing?: ReactNode;
    /** Removes the padding, for children that bring their own. */
    flush?: boolean;
}

/** The bordered surface that content sits on. */
export function Panel({ title, trailing, flush = false, style, children, ...props }: PanelProps): ReactElement {
    const { surface } = useColorStyles();
    return (
        <View {...props} style={[styles.panel, !flush && styles.padded, surface, style]}>
            {title !== undefined && (
                <View style={layout.spreadRow}>
                    <Text variant="heading" headingLevel={2} style={layout.shrink}>
                        {title}
                    </Text>
                    {trailing}
                </View>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { borderWidth: 1, borderRadius: CORNER.panel, overflow: 'hidden' },
    padded: { padding: SPACE.lg, gap: SPACE.md },
});
