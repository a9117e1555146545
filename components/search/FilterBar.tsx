import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CARD_STATE_LABELS } from '../../constants/labels';
import { useCatalog } from '../../hooks/useContent';
import type { CardFilters } from '../../lib/search/cardFilters';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { SelectChip } from './SelectChip';

const STATE_OPTIONS = (['new', 'learning', 'review', 'relearning'] as const).map((value) => ({
    value,
    label: CARD_STATE_LABELS[value].label,
}));

const TOGGLES = [
    { field: 'starred', label: 'Starred' },
    { field: 'suspended', label: 'Suspended' },
    { field: 'frequentLapses', label: 'Keeps slipping' },
] as const;

interface FilterBarProps {
    filters: CardFilters;
    onChange(filters: CardFilters): void;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
    const domainOptions = useCatalog().domains.map(({ id, order, title }) => ({
        value: id,
        label: `Domain ${order}`,
        detail: title,
    }));
    return (
        <ScrollView
            horizontal
            role="group"
            aria-label="Filters"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.row}
        >
            <SelectChip
                name="Domain"
                anyLabel="All domains"
                options={domainOptions}
                value={filters.domainId}
                onChange={(domainId) => onChange({ ...filters, domainId })}
            />
            <SelectChip
                name="State"
                anyLabel="All states"
                options={STATE_OPTIONS}
                value={filters.stateName}
                onChange={(stateName) => onChange({ ...filters, stateName })}
            />
            {TOGGLES.map(({ field, label }) => (
                <Chip
                    key={field}
                    role="checkbox"
                    label={label}
                    isSelected={filters[field]}
                    onPress={() => onChange({ ...filters, [field]: !filters[field] })}
                />
            ))}
        </ScrollView>
    );
});
