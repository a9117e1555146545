import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, ICON_SIZE, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface DomainTreeRowProps extends Omit<TouchableProps, 'children'> {
    label: string;
    /** A domain has an icon; an objective has none. */
    icon?: LucideIcon;
    dueCount?: number;
    isCurrent?: boolean;
}

export function DomainTreeRow({
    label,
    icon,
    dueCount,
    isCurrent = false,
    ...props
}: DomainTreeRowProps): ReactElement {
    const palette = usePalette();
    const objectiveTone = isCurrent ? 'accent' : 'neutral';
    return (
        <Touchable
            aria-label={dueCount ? `${label}, ${dueCount} due` : label}
            {...props}
            style={[styles.row, isCurrent && { backgroundColor: palette.tint.accent }]}
        >
            <View style={styles.iconSlot}>{icon && <Icon glyph={icon} size="small" />}</View>
            <Text variant={icon ? 'label' : 'body'} tone={icon ? undefined : objectiveTone} style={layout.fill}>
                {label}
            </Text>
            {dueCount !== undefined && <Badge label={String(dueCount)} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.xs,
        borderRadius: CORNER.control,
    },
    iconSlot: { width: ICON_SIZE.regular, alignItems: 'center' },
});
