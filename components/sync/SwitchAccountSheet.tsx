import type { ReactElement } from 'react';
import { useSyncAction } from '../../hooks/useSyncAction';
import { useSyncClient } from '../../hooks/useSyncClient';
import { formatCount } from '../../lib/format/numbers';
import type { SignInGrant } from '../../lib/sync/account';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FailureBanner } from './FailureBanner';

export interface AccountSwitch {
    grant: SignInGrant;
    unsentReviewCount: number;
}

interface SwitchAccountSheetProps extends AccountSwitch {
    onConfirm(grant: SignInGrant): Promise<void>;
    onCancel(): void;
}

/** Asks before a sign-in removes another account's progress from this device. */
export function SwitchAccountSheet({
    grant,
    unsentReviewCount,
    onConfirm,
    onCancel,
}: SwitchAccountSheetProps): ReactElement {
    const client = useSyncClient();
    const { isBusy, failure, runAction } = useSyncAction();

    function cancelSwitch(): void {
        if (!isBusy) {
            client.discardGrant(grant);
            onCancel();
        }
    }

    return (
        <ConfirmSheet
            destructive
            title="Switch accounts?"
            message={`The progress on this device belongs to another account. Signing in as ${grant.email} removes it from this device. What was synced stays in the other account.`}
            confirmLabel="Remove and sign in"
            busy={isBusy}
            onConfirm={() => runAction(() => onConfirm(grant))}
            onCancel={cancelSwitch}
        >
            {unsentReviewCount > 0 && (
                <Banner
                    tone="caution"
                    message={`${formatCount(unsentReviewCount, 'unsynced review')} will be lost, unless you sync the other account first.`}
                />
            )}
            <FailureBanner failure={failure} />
        </ConfirmSheet>
    );
}
