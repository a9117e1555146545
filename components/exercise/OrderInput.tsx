import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import { useSurfaceColors } from '../../hooks/useSurfaceColors';
import type { OrderItem } from '../../lib/content/examTypes';
import { getStepOrder } from '../../lib/exam/displayOrder';
import { moveStepUp, toggleIndex } from '../../lib/exam/responses';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { ItemInputProps } from './itemProps';

const MARKER_SIZE = 26;

/** A tapped step joins the numbered list at the top. No step has a position until the user gives it one. */
export function OrderInput({ item, seed, response, onChange }: ItemInputProps<OrderItem>): ReactElement {
    const placedSteps = response.filter((stepIndex) => stepIndex !== null);
    const unplacedSteps = getStepOrder(item, seed).filter((stepIndex) => !placedSteps.includes(stepIndex));
    return (
        <View style={styles.list}>
            <Text tone="neutral">Tap the steps from first to last. Tap a numbered step to take it back.</Text>
            {[...placedSteps, ...unplacedSteps].map((stepIndex, position) => (
                <StepRow
                    key={stepIndex}
                    text={item.steps[stepIndex].text}
                    stepNumber={position < placedSteps.length ? position + 1 : null}
                    onToggle={() => onChange(toggleIndex(response, stepIndex))}
                    onMoveUp={() => onChange(moveStepUp(response, stepIndex))}
                />
            ))}
        </View>
    );
}

interface StepRowProps {
    text: string;
    /** Null until the step is placed. */
    stepNumber: number | null;
    onToggle(): void;
    onMoveUp(): void;
}

function StepRow({ text, stepNumber, onToggle, onMoveUp }: StepRowProps): ReactElement {
    const palette = usePalette();
    const isPlaced = stepNumber !== null;
    const colors = useSurfaceColors(isPlaced ? 'accent' : undefined);
    const canMoveUp = isPlaced && stepNumber > 1;
    const markerColors = isPlaced
        ? { backgroundColor: palette.foreground.accent, borderColor: palette.foreground.accent }
        : { borderColor: palette.foreground.neutral };
    return (
        <View style={[styles.row, colors]}>
            <Touchable
                testID="step"
                aria-label={`${isPlaced ? `Step ${stepNumber}` : 'Not placed'}: ${text}`}
                onPress={onToggle}
                style={[layout.row, styles.step, !canMoveUp && styles.stepWithoutArrow]}
            >
                <View style={[styles.marker, !isPlaced && styles.emptyMarker, markerColors]}>
                    <Text variant="tag" style={{ color: palette.textOnFill }}>
                        {stepNumber}
                    </Text>
                </View>
                <Text variant="label" style={layout.fill}>
                    {text}
                </Text>
            </Touchable>
            {canMoveUp && (
                <IconButton icon={ArrowUp} tone="accent" label={`Move step ${stepNumber} up`} onPress={onMoveUp} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: SPACE.sm },
    row: { flexDirection: 'row', borderWidth: 1, borderRadius: CORNER.panel },
    step: { flex: 1, paddingVertical: SPACE.md, paddingLeft: SPACE.md, borderRadius: CORNER.panel },
    // The text wraps alike with and without the arrow, so a row keeps its height when it is placed.
    stepWithoutArrow: { paddingRight: MIN_TOUCH_SIZE },
    marker: {
        minWidth: MARKER_SIZE,
        minHeight: MARKER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: CORNER.round,
    },
    emptyMarker: { borderStyle: 'dashed' },
});
