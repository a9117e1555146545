import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import type { SelectItem } from '../../lib/content/examTypes';
import { getOptionOrder } from '../../lib/exam/displayOrder';
import { toggleIndex } from '../../lib/exam/responses';
import { getAnswerKey } from '../../lib/exam/scoring';
import { AnswerOption } from '../question/AnswerOption';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import type { ItemInputProps } from './itemProps';
import { OptionShortcuts } from './OptionShortcuts';

/** Checkboxes that accept no more options than the prompt asks for. */
export function SelectInput({ item, seed, response, onChange }: ItemInputProps<SelectItem>): ReactElement {
    const showToast = useToast();
    const optionOrder = getOptionOrder(item, seed);
    const requiredCount = getAnswerKey(item).length;

    function toggleOption(optionIndex: number): void {
        const nextResponse = toggleIndex(response, optionIndex);
        if (nextResponse.length > requiredCount) {
            showToast(`You can choose only ${requiredCount}. Clear one first.`);
        } else {
            onChange(nextResponse);
        }
    }

    return (
        <View role="group" aria-label="Options" style={layout.stack}>
            <Text tone="neutral" aria-live="polite">{`${response.length} of ${requiredCount} chosen`}</Text>
            {optionOrder.map((optionIndex) => {
                const isSelected = response.includes(optionIndex);
                return (
                    <AnswerOption
                        key={optionIndex}
                        role="checkbox"
                        aria-checked={isSelected}
                        text={item.options[optionIndex].text}
                        isSelected={isSelected}
                        leading={isSelected ? <Icon glyph={SquareCheck} tone="accent" /> : <Icon glyph={Square} />}
                        onPress={() => toggleOption(optionIndex)}
                    />
                );
            })}
            <OptionShortcuts optionOrder={optionOrder} onChoose={toggleOption} />
        </View>
    );
}
