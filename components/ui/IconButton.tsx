import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, type Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
    icon: LucideIcon;
    /** The accessible name. */
    label: string;
    tone?: Tone;
}

export const IconButton = memo(function IconButton({
    icon,
    label,
    tone,
    style,
    ...props
}: IconButtonProps): ReactElement {
    const palette = usePalette();
    return (
        <Touchable aria-label={label} {...props} style={[styles.button, style]}>
            <Icon glyph={icon} color={tone ? palette.foreground[tone] : palette.text} />
        </Touchable>
    );
});

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.control },
});
