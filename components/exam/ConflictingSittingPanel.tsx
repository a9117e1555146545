import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useSave } from '../../hooks/useSave';
import { discardSitting, submitSitting, type Sitting } from '../../lib/exam/sitting';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { getExamHref } from './examNavigation';
import { OpenSittingPanel } from './OpenSittingPanel';

interface ConflictingSittingPanelProps {
    sitting: Sitting;
}

/** The ways to finish the open exam before another one can start. */
export function ConflictingSittingPanel({ sitting }: ConflictingSittingPanelProps): ReactElement {
    const store = useUserStore();
    const save = useSave();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const closeSheet = (): void => setIsSheetOpen(false);

    function endSitting(write: Promise<void>): void {
        closeSheet();
        void save(write);
    }

    return (
        <OpenSittingPanel sitting={sitting}>
            <Text>One exam runs at a time. Resume or end that one first.</Text>
            <ButtonRow>
                <Button variant="outlined" label="End it" onPress={() => setIsSheetOpen(true)} />
                <Button label="Resume it" onPress={() => router.replace(getExamHref(sitting.formId))} />
            </ButtonRow>
            {isSheetOpen && (
                <Sheet title={`End ${sitting.formTitle}?`} onClose={closeSheet}>
                    <Text variant="reading">
                        Submit it to have your answers so far scored, or discard it and keep no result.
                    </Text>
                    <Button label="Submit it" onPress={() => endSitting(submitSitting(store, sitting))} />
                    <Button
                        variant="outlined"
                        tone="negative"
                        label="Discard it"
                        onPress={() => endSitting(discardSitting(store, sitting.id))}
                    />
                    <Button variant="text" label="Cancel" onPress={closeSheet} />
                </Sheet>
            )}
        </OpenSittingPanel>
    );
}
