import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ICON_SIZE, type Tone } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';

interface IconProps {
    glyph: LucideIcon;
    size?: keyof typeof ICON_SIZE;
    tone?: Tone;
    /** A palette color, for an icon that no tone fits. */
    color?: string;
}

/** A decorative outline icon. The control around it carries the name. */
export const Icon = memo(function Icon({
    glyph: Glyph,
    size = 'regular',
    tone = 'neutral',
    color,
}: IconProps): ReactElement {
    const palette = usePalette();
    return <Glyph aria-hidden size={ICON_SIZE[size]} color={color ?? palette.foreground[tone]} style={styles.icon} />;
});

const styles = StyleSheet.create({
    icon: { flexShrink: 0, pointerEvents: 'none' },
});
