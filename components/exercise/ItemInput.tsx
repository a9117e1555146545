import { selectionAsync } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import type { ItemResponse } from '../../lib/exam/responses';
import { BlanksInput } from './BlanksInput';
import { ChoiceInput } from './ChoiceInput';
import type { ItemInputProps } from './itemProps';
import { OrderInput } from './OrderInput';
import { SelectInput } from './SelectInput';

/** The controls that answer an item. They give no feedback on whether the answer is right. */
export const ItemInput = memo(function ItemInput({ item, seed, response, onChange }: ItemInputProps): ReactElement {
    function changeResponse(nextResponse: ItemResponse): void {
        void selectionAsync();
        onChange(nextResponse);
    }

    const props = { seed, response, onChange: changeResponse };
    switch (item.type) {
        case 'choice':
            return <ChoiceInput item={item} {...props} />;
        case 'select':
            return <SelectInput item={item} {...props} />;
        case 'order':
            return <OrderInput item={item} {...props} />;
        case 'match':
        case 'table':
            return <BlanksInput item={item} {...props} />;
    }
});
