import { router } from 'expo-router';
import Library from 'lucide-react-native/icons/library';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { Spinner } from '../ui/Spinner';

/** Opens the list of reference sheets. */
export const ReferenceButton = memo(function ReferenceButton(): ReactElement {
    const [isListOpen, setIsListOpen] = useState(false);
    const { value: guides, hasFailed, retryLoad } = useResourceStatus(useServices().content.guides);

    function openReference(sheetId: string): void {
        setIsListOpen(false);
        router.navigate(`/reference/${sheetId}`);
    }

    function renderList(): ReactElement {
        if (hasFailed) {
            const retryAction = { label: 'Try again', onPress: retryLoad };
            return <Banner tone="negative" message="The reference sheets could not be loaded." action={retryAction} />;
        }
        if (!guides) {
            return <Spinner />;
        }
        return (
            <RowGroup>
                {guides.sheets.map(({ id, title, summary }) => (
                    <LinkRow key={id} title={title} detail={summary} onPress={() => openReference(id)} />
                ))}
            </RowGroup>
        );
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
                    {renderList()}
                </Sheet>
            )}
        </>
    );
});

const styles = StyleSheet.create({
    // Keeps the page title at the same height as on the other tabs.
    button: { marginVertical: -SPACE.sm },
});
