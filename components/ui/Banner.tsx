import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const GLYPHS = { info: Info, positive: CircleCheck, caution: TriangleAlert, negative: CircleAlert };

interface BannerProps {
    tone: keyof typeof GLYPHS;
    message: string;
    action?: { label: string; onPress(): void };
}

/** A message that stays on screen while it applies. */
export function Banner({ tone, message, action }: BannerProps): ReactElement {
    const palette = usePalette();
    return (
        <View
            role={tone === 'negative' ? 'alert' : 'status'}
            style={[styles.banner, { backgroundColor: palette.tint[tone] }]}
        >
            <Icon glyph={GLYPHS[tone]} tone={tone} />
            <View style={layout.fill}>
                <Text>{message}</Text>
                {action && (
                    <Button variant="text" label={action.label} onPress={action.onPress} style={styles.action} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderRadius: CORNER.control },
    action: { alignSelf: 'flex-start', marginBottom: -SPACE.sm },
});
