import type { ReactElement } from 'react';
import { AccountScreen } from '../../components/sync/AccountScreen';
import { SyncGate } from '../../components/sync/SyncGate';

export default function AccountRoute(): ReactElement {
    return (
        <SyncGate>
            <AccountScreen />
        </SyncGate>
    );
}
