import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useIsPro } from '../../hooks/useRecord';
import { PURCHASES_UNAVAILABLE_MESSAGE, useUnlock } from '../../hooks/useUnlock';
import { openPaywall } from '../shell/navigation';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

export function PurchaseSection(): ReactElement {
    const { purchases } = useServices();
    const isPro = useIsPro();
    const { pendingAction, requestUnlock } = useUnlock();
    return (
        <RowGroup heading="Purchase" footnote={purchases ? undefined : PURCHASES_UNAVAILABLE_MESSAGE}>
            {isPro ? (
                <Row icon={LockOpen} title="All domains unlocked" />
            ) : (
                <LinkRow
                    icon={Lock}
                    title="Unlock all domains"
                    detail="One purchase, no subscription"
                    onPress={openPaywall}
                />
            )}
            <LinkRow
                icon={RotateCcw}
                title="Restore purchase"
                detail={pendingAction ? 'Asking the store…' : 'After a reinstall or on a new device'}
                trailingIcon={null}
                disabled={pendingAction !== null}
                onPress={() => requestUnlock('restore')}
            />
        </RowGroup>
    );
}
