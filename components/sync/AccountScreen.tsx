import { Redirect } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useOutboxCounts } from '../../hooks/useOutboxCounts';
import { useSyncClient } from '../../hooks/useSyncClient';
import { formatCount } from '../../lib/format/numbers';
import { getSignedInAccount } from '../../lib/sync/syncState';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { TitleBar } from '../ui/TitleBar';
import { AccountActionSheet } from './AccountActionSheet';

export function AccountScreen(): ReactElement {
    const store = useUserStore();
    const client = useSyncClient();
    // Read once, so that the screen keeps its content while it closes after a sign-out.
    const [account] = useState(() => getSignedInAccount(store));
    const pendingCount = useOutboxCounts()?.pending ?? 0;
    const [openSheet, setOpenSheet] = useState<'sign-out' | 'delete' | null>(null);
    const closeSheet = (): void => setOpenSheet(null);

    if (!account) {
        return <Redirect href="/sign-in" />;
    }
    return (
        <Screen header={<TitleBar title="Account" />}>
            <RowGroup footnote="Only this device stores your address. Our server keeps your progress and settings under a one-way hash of it.">
                <Row icon={UserRound} title="Signed in as" detail={account.email} />
                <LinkRow
                    icon={LogOut}
                    tone="accent"
                    title="Sign out"
                    trailingIcon={null}
                    onPress={() => setOpenSheet('sign-out')}
                />
            </RowGroup>
            <RowGroup footnote="Erases everything that our server holds for you. Your purchase is not affected.">
                <LinkRow
                    icon={Trash}
                    tone="negative"
                    title="Delete account"
                    trailingIcon={null}
                    onPress={() => setOpenSheet('delete')}
                />
            </RowGroup>
            {openSheet === 'sign-out' && (
                <AccountActionSheet
                    title="Sign out?"
                    message={describeSignOut(pendingCount)}
                    confirmLabel="Sign out"
                    successMessage="You are signed out."
                    action={client.signOut}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'delete' && (
                <AccountActionSheet
                    destructive
                    title="Delete your account?"
                    message="This erases your progress and settings from our server and signs out every device. It cannot be undone. Each device keeps the progress it already has."
                    confirmLabel="Delete account"
                    successMessage="Your account was deleted."
                    action={client.deleteAccount}
                    onClose={closeSheet}
                />
            )}
        </Screen>
    );
}

function describeSignOut(pendingCount: number): string {
    const outcome = 'This device stops syncing and keeps its progress.';
    return pendingCount > 0
        ? `${outcome} ${formatCount(pendingCount, 'change')} will upload when you sign in again.`
        : outcome;
}
