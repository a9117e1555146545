import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import { Suspense, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useResource } from '../../hooks/useContent';
import { usePreload } from '../../hooks/usePreload';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';

/** Opens the list of reference sheets. */
export function ReferenceButton(): ReactElement {
    const [isListOpen, setIsListOpen] = useState(false);
    usePreload(useServices().content.guides);

    function openReference(sheetId: string): void {
        setIsListOpen(false);
        router.navigate(`/reference/${sheetId}`);
    }

    return (
        <>
            <Button
                variant="text"
                icon={Library}
                label="Reference"
                onPress={() => setIsListOpen(true)}
                style={styles.button}
            />
            {isListOpen && (
                <Sheet title="Reference sheets" onClose={() => setIsListOpen(false)}>
                    <Suspense fallback={<Spinner />}>
                        <ReferenceList onSelect={openReference} />
                    </Suspense>
                </Sheet>
            )}
        </>
    );
}

interface ReferenceListProps {
    onSelect(sheetId: string): void;
}

function ReferenceList({ onSelect }: ReferenceListProps): ReactElement {
    const { sheets } = useResource(useServices().content.guides);
    return (
        <RowGroup>
            {sheets.map((sheet) => (
                <LinkRow key={sheet.id} title={sheet.title} detail={sheet.summary} onPress={() => onSelect(sheet.id)} />
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    // Keeps the page title at the same height as on the other tabs.
    button: { marginVertical: -SPACE.sm },
});
