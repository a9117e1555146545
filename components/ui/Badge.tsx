import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, type Tone } from '../../constants/theme';
import { useColorStyles } from '../../hooks/useColorStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: LucideIcon;
    large?: boolean;
}

/** A short status on a tinted pill. */
export const Badge = memo(function Badge({ label, tone = 'neutral', icon, large = false }: BadgeProps): ReactElement {
    const { tint } = useColorStyles();
    return (
        <View style={[styles.badge, large && styles.large, tint[tone]]}>
            {icon && <Icon glyph={icon} size="small" tone={tone} />}
            <Text variant={large ? 'action' : 'tag'} tone={tone}>
                {label}
            </Text>
        </View>
    );
});

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        borderRadius: CORNER.round,
        paddingHorizontal: 10,
        paddingVertical: 3,
    },
    large: { paddingHorizontal: SPACE.md, paddingVertical: 6 },
});
