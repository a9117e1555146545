import { useMemo, useState, type ReactElement } from 'react';
import type { MatchItem, TableItem } from '../../lib/content/examTypes';
import { findNextEmptyBlank, listBlankFields, listFieldGroups, type BlankField } from '../../lib/exam/blanks';
import { fillBlank, getBlankValue } from '../../lib/exam/responses';
import { BlankPicker } from './BlankPicker';
import { FieldGroups } from './FieldGroups';
import type { ItemInputProps } from './itemProps';
import { ShowQuestionButton } from './ShowQuestionButton';

/** The blanks of a match or table item. One is open at a time, and filling it opens the next: one tap per blank. */
export function BlanksInput({ item, seed, response, onChange }: ItemInputProps<MatchItem | TableItem>): ReactElement {
    const groups = useMemo(() => listFieldGroups(item, seed), [item, seed]);
    const blanks = listBlankFields(groups);
    const [openIndex, setOpenIndex] = useState(() => findNextEmptyBlank(blanks, response)?.blankIndex);
    // The blank that is open at first must not scroll the prompt away.
    const [hasInteracted, setHasInteracted] = useState(false);
    // A match entry without an exhibit can be answered from its own text.
    const dependsOnQuestion = item.type === 'table' || item.exhibit !== undefined;

    function openBlank(blank: BlankField | undefined): void {
        setOpenIndex(blank?.blankIndex);
        setHasInteracted(true);
    }

    function chooseOption(blank: BlankField, optionIndex: number): void {
        const nextResponse = fillBlank(response, blank.blankIndex, optionIndex);
        onChange(nextResponse);
        openBlank(findNextEmptyBlank(blanks, nextResponse, blank));
    }

    function renderBlank(blank: BlankField, groupTitle: string | undefined): ReactElement {
        const isOpen = blank.blankIndex === openIndex;
        return (
            <BlankPicker
                blank={blank}
                groupTitle={groupTitle}
                value={getBlankValue(response, blank.blankIndex)}
                isOpen={isOpen}
                scrollsIntoView={hasInteracted}
                onToggle={() => openBlank(isOpen ? undefined : blank)}
                onChoose={(optionIndex) => chooseOption(blank, optionIndex)}
            >
                {dependsOnQuestion && blank !== blanks[0] && <ShowQuestionButton question={item} />}
            </BlankPicker>
        );
    }

    return <FieldGroups groups={groups} renderBlank={renderBlank} />;
}
