import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface SelectOption<Value> {
    value: Value;
    label: string;
    detail?: string;
}

interface SelectChipProps<Value> {
    name: string;
    /** The label of the first option, which sets the value to null. */
    anyLabel: string;
    options: readonly SelectOption<Value>[];
    value: Value | null;
    onChange(value: Value | null): void;
}

/** A filter chip that opens its options in a sheet. */
export function SelectChip<Value>({ name, anyLabel, options, value, onChange }: SelectChipProps<Value>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const selectedLabel = options.find((option) => option.value === value)?.label;
    const sheetOptions: SelectOption<Value | null>[] = [{ value: null, label: anyLabel }, ...options];

    function openSheet(): void {
        Keyboard.dismiss();
        setIsOpen(true);
    }

    function selectValue(nextValue: Value | null): void {
        setIsOpen(false);
        onChange(nextValue);
    }

    return (
        <>
            <Chip
                role="button"
                label={selectedLabel ?? name}
                aria-label={`${name}: ${selectedLabel ?? anyLabel}`}
                aria-expanded={isOpen}
                isSelected={value !== null}
                trailingIcon={ChevronDown}
                onPress={openSheet}
            />
            {isOpen && (
                <Sheet title={name} onClose={() => setIsOpen(false)}>
                    <RowGroup>
                        {sheetOptions.map((option) => (
                            <Touchable
                                key={option.label}
                                role="radio"
                                aria-checked={option.value === value}
                                onPress={() => selectValue(option.value)}
                            >
                                <Row title={option.label} detail={option.detail}>
                                    {option.value === value && <Icon glyph={Check} tone="accent" />}
                                </Row>
                            </Touchable>
                        ))}
                    </RowGroup>
                </Sheet>
            )}
        </>
    );
}
