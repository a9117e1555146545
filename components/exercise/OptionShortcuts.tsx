import type { ReactElement } from 'react';
import { KeyboardShortcuts } from '../ui/KeyboardShortcuts';

interface OptionShortcutsProps {
    optionOrder: readonly number[];
    onChoose(optionIndex: number): void;
}

/** The digit keys choose an option by its position on screen. */
export function OptionShortcuts({ optionOrder, onChoose }: OptionShortcutsProps): ReactElement {
    const handlers = optionOrder.map((optionIndex, position) => [position + 1, () => onChoose(optionIndex)]);
    return <KeyboardShortcuts handlers={Object.fromEntries(handlers)} />;
}
