import AppWindow from 'lucide-react-native/icons/app-window';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { StoreLoader, StoreStatus } from '../../lib/journal/storeLoader';
import { StorageError } from '../../lib/storage/storageError';
import { Button } from '../ui/Button';
import { StatusScreen } from '../ui/StatusScreen';

interface StoreStatusScreenProps {
    status: StoreStatus;
    storeLoader: StoreLoader;
}

/** Explains why the user's data is not open. While it loads, the splash screen shows instead. */
export function StoreStatusScreen({ status, storeLoader }: StoreStatusScreenProps): ReactElement | null {
    if (status.name === 'blocked') {
        return (
            <StatusScreen
                icon={AppWindow}
                title="Saltdeck is open in another tab"
                message="Only one tab can save your progress. Close the other tab and this one will open by itself."
            />
        );
    }
    if (status.name !== 'failed') {
        return null;
    }
    const storageError = status.error instanceof StorageError ? status.error : null;
    if (storageError?.code === 'newer-format') {
        return (
            <StatusScreen
                icon={Download}
                title="Update Saltdeck to continue"
                message="Your progress was saved by a newer version of the app. It has not been changed."
            />
        );
    }
    const isCorrupt = storageError?.code === 'corrupt-value';
    return (
        <StatusScreen
            icon={TriangleAlert}
            tone="negative"
            title={isCorrupt ? 'Part of your saved data is damaged' : 'Your progress could not be opened'}
            message={
                isCorrupt
                    ? 'Nothing has been changed. You can set the damaged part aside and keep the rest. Sync or a backup can bring back what is missing.'
                    : 'Nothing has been changed. Check that this device has free storage, then try again.'
            }
        >
            <Button label="Try again" onPress={storeLoader.retryOpen} />
            {isCorrupt && (
                <Button
                    variant="outlined"
                    label="Set it aside and continue"
                    onPress={() => storeLoader.quarantineAndOpen(storageError.key)}
                />
            )}
        </StatusScreen>
    );
}
