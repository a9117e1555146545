import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, ICON_SIZE } from '../../constants/theme';
import { usePalette } from '../../contexts/PaletteContext';
import type { ChoiceItem } from '../../lib/content/examTypes';
import { getOptionOrder } from '../../lib/exam/displayOrder';
import { AnswerOption } from '../question/AnswerOption';
import { layout } from '../ui/layout';
import type { ItemInputProps } from './itemProps';
import { OptionShortcuts } from './OptionShortcuts';

export function ChoiceInput({ item, seed, response, onChange }: ItemInputProps<ChoiceItem>): ReactElement {
    const optionOrder = getOptionOrder(item, seed);
    const chooseOption = (optionIndex: number): void => onChange([optionIndex]);
    return (
        <View role="radiogroup" aria-label="Options" style={layout.stack}>
            {optionOrder.map((optionIndex) => {
                const isSelected = response.includes(optionIndex);
                return (
                    <AnswerOption
                        key={optionIndex}
                        role="radio"
                        aria-checked={isSelected}
                        text={item.options[optionIndex]}
                        isSelected={isSelected}
                        leading={<RadioIndicator isSelected={isSelected} />}
                        onPress={() => chooseOption(optionIndex)}
                    />
                );
            })}
            <OptionShortcuts optionOrder={optionOrder} onChoose={chooseOption} />
        </View>
    );
}

interface RadioIndicatorProps {
    isSelected: boolean;
}

function RadioIndicator({ isSelected }: RadioIndicatorProps): ReactElement {
    const borderColor = usePalette().foreground[isSelected ? 'accent' : 'neutral'];
    return <View style={[styles.indicator, isSelected && styles.selectedIndicator, { borderColor }]} />;
}

const styles = StyleSheet.create({
    indicator: { width: ICON_SIZE.regular, height: ICON_SIZE.regular, borderWidth: 2, borderRadius: CORNER.round },
    selectedIndicator: { borderWidth: 6 },
});
