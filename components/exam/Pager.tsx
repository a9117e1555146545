import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { KeyboardShortcuts } from '../ui/KeyboardShortcuts';

interface PagerProps {
    /** From 0 to `pageCount - 1`. */
    position: number;
    pageCount: number;
    /** Replaces "Next" on the last page. */
    finishLabel: string;
    onMove(position: number): void;
    onFinish(): void;
}

/** Previous and Next, also on the P and N keys. */
export function Pager({ position, pageCount, finishLabel, onMove, onFinish }: PagerProps): ReactElement {
    const showPrevious = position > 0 ? () => onMove(position - 1) : undefined;
    const showNext = position < pageCount - 1 ? () => onMove(position + 1) : undefined;
    return (
        <>
            <ButtonRow>
                <Button variant="outlined" label="Previous" disabled={!showPrevious} onPress={showPrevious} />
                <Button label={showNext ? 'Next' : finishLabel} onPress={showNext ?? onFinish} />
            </ButtonRow>
            <KeyboardShortcuts handlers={{ p: showPrevious, n: showNext }} />
        </>
    );
}
