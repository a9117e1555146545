import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { navigateBack } from '../shell/navigation';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Text } from './Text';

interface TitleBarProps {
    title: string;
    /** `close` is for a screen that interrupts a task; `back` is for drilling down. */
    dismissIcon?: 'back' | 'close';
    onDismiss?(): void;
    trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function TitleBar({
    title,
    dismissIcon = 'back',
    onDismiss = navigateBack,
    trailing,
}: TitleBarProps): ReactElement {
    const isBack = dismissIcon === 'back';
    return (
        <View style={styles.bar}>
            <IconButton icon={isBack ? ArrowLeft : X} label={isBack ? 'Back' : 'Close'} onPress={onDismiss} />
            <Text variant="title" headingLevel={1} maxFontSizeMultiplier={1.5} style={layout.fill}>
                {title}
            </Text>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginLeft: -SPACE.md },
});
