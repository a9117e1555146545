import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { Suspense, useContext, type ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { SyncClientContext } from '../../contexts/SyncClientContext';
import { usePreload } from '../../hooks/usePreload';
import { useSetting } from '../../hooks/useRecord';
import { useSaveSettings } from '../../hooks/useSave';
import { useSignedInAccount } from '../../hooks/useSyncClient';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';
import { ToggleRow } from '../ui/ToggleRow';
import { SyncStatusRows } from './SyncStatusRows';

export function SyncSection(): ReactElement {
    const hasServer = useServices().sync !== undefined;
    const account = useSignedInAccount();
    const isOn = useSetting('syncEnabled') && account !== null;
    const saveSettings = useSaveSettings();
    usePreload(useContext(SyncClientContext));

    if (!hasServer) {
        return (
            <RowGroup heading="Sync">
                <Row
                    icon={CloudOff}
                    title="Sync unavailable"
                    detail="This build has no sync server. Your progress stays on this device."
                />
            </RowGroup>
        );
    }
    return (
        <RowGroup heading="Sync">
            <ToggleRow
                title="Sync across devices"
                detail="Continue on your phone or tablet"
                value={isOn}
                onChange={(syncEnabled) => (account ? saveSettings({ syncEnabled }) : router.navigate('/sign-in'))}
            />
            {isOn ? (
                <Suspense fallback={<Spinner />}>
                    <SyncStatusRows />
                </Suspense>
            ) : (
                <Row
                    icon={CloudOff}
                    title="Sync unavailable"
                    detail={`${account ? 'Sync is off' : 'You are not signed in'}. Your progress stays on this device.`}
                />
            )}
            {account && (
                <LinkRow
                    icon={UserRound}
                    title="Account"
                    detail={account.email}
                    onPress={() => router.navigate('/account')}
                />
            )}
        </RowGroup>
    );
}
