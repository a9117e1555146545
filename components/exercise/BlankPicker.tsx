import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useScrollIntoView } from '../../contexts/ScrollIntoViewContext';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import type { BlankField } from '../../lib/exam/blanks';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OptionChip } from './OptionChip';
import { OptionShortcuts } from './OptionShortcuts';

interface BlankPickerProps {
    blank: BlankField;
    groupTitle: string | undefined;
    /** An index into `blank.options`. */
    value: number | null;
    isOpen: boolean;
    /** Whether opening scrolls the options into view. */
    scrollsIntoView: boolean;
    onToggle(): void;
    onChoose(optionIndex: number): void;
    /** Drawn below the options. */
    children: ReactNode;
}

/** A blank with its label. Its options unfold beneath it, so nothing covers the prompt or the other blanks. */
export function BlankPicker({
    blank,
    groupTitle,
    value,
    isOpen,
    scrollsIntoView,
    onToggle,
    onChoose,
    children,
}: BlankPickerProps): ReactElement {
    const palette = usePalette();
    const scrollIntoView = useScrollIntoView();
    const containerRef = useRef<View>(null);
    const filledStyle = useSurfaceColors('accent');
    const emptyStyle = [styles.emptySlot, { borderColor: palette.foreground.neutral }];
    const name = groupTitle ? `${groupTitle}, ${blank.label}` : blank.label;
    const valueText = value === null ? 'Choose' : blank.options[value];
    const tone = value === null ? 'neutral' : 'accent';

    function revealOptions(): void {
        if (scrollsIntoView && containerRef.current) {
            scrollIntoView(containerRef.current);
        }
    }

    return (
        <View ref={containerRef} collapsable={false} style={layout.stack}>
            <Touchable
                aria-label={`${name}: ${valueText}`}
                aria-expanded={isOpen}
                onPress={onToggle}
                style={[layout.spreadRow, styles.header]}
            >
                <Text variant="label" style={layout.shrink}>
                    {blank.label}
                </Text>
                <View style={[layout.row, styles.slot, value === null ? emptyStyle : filledStyle]}>
                    <Text variant="label" tone={tone} style={layout.shrink}>
                        {valueText}
                    </Text>
                    <Icon glyph={isOpen ? ChevronUp : ChevronDown} size="small" tone={tone} />
                </View>
            </Touchable>
            {isOpen && (
                <DoubleTapGuard>
                    <View role="radiogroup" aria-label={name} onLayout={revealOptions} style={styles.options}>
                        {blank.optionOrder.map((optionIndex) => (
                            <OptionChip
                                key={optionIndex}
                                text={blank.options[optionIndex]}
                                isSelected={optionIndex === value}
                                onPress={() => onChoose(optionIndex)}
                            />
                        ))}
                    </View>
                    {children}
                    <OptionShortcuts optionOrder={blank.optionOrder} onChoose={onChoose} />
                </DoubleTapGuard>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { alignContent: 'center' },
    slot: {
        maxWidth: '100%',
        marginLeft: 'auto',
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.sm,
        borderWidth: 1,
        borderRadius: CORNER.control,
    },
    emptySlot: { borderStyle: 'dashed' },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
