import type { ReactElement } from 'react';
import { SignInScreen } from '../../components/sync/SignInScreen';
import { SyncGate } from '../../components/sync/SyncGate';

export default function SignInRoute(): ReactElement {
    return (
        <SyncGate>
            <SignInScreen />
        </SyncGate>
    );
}
