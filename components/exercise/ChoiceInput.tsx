import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceItem } from '../../lib/content/examTypes';
import { getOptionOrder } from '../../lib/exam/displayOrder';
import { AnswerOption } from '../question/AnswerOption';
import { Icon } from '../ui/Icon';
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
                        leading={isSelected ? <Icon glyph={CircleDot} tone="accent" /> : <Icon glyph={Circle} />}
                        onPress={() => chooseOption(optionIndex)}
                    />
                );
            })}
            <OptionShortcuts optionOrder={optionOrder} onChoose={chooseOption} />
        </View>
    );
}
