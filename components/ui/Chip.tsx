import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
    label: string;
    isSelected: boolean;
    /** A `button` chip opens a list of choices, and its label names the current one. */
    role: 'button' | 'checkbox' | 'radio';
    trailingIcon?: LucideIcon;
}

/** A compact filter or choice. The touch target is taller than the pill. */
export function Chip({ label, isSelected, role, trailingIcon, ...props }: ChipProps): ReactElement {
    const tone = isSelected ? 'accent' : undefined;
    const colors = useSurfaceColors(tone);
    return (
        <Touchable
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            {...props}
            style={styles.target}
        >
            <View style={[styles.pill, colors]}>
                {isSelected && !trailingIcon && <Icon glyph={Check} size="small" tone={tone} />}
                <Text variant="label" tone={tone}>
                    {label}
                </Text>
                {trailingIcon && <Icon glyph={trailingIcon} size="small" tone={tone} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', borderRadius: CORNER.round },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        borderWidth: 1,
        borderRadius: CORNER.round,
        paddingHorizontal: SPACE.md,
        paddingVertical: 7,
    },
});
