import type { ReactElement } from 'react';
import { usePrice } from '../../hooks/usePrice';
import { useUnlock, type UnlockAction } from '../../hooks/useUnlock';
import type { PurchaseService } from '../../lib/purchase/purchaseService';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface PurchaseButtonsProps {
    purchases: PurchaseService;
    onUnlocked(): void;
}

/** Buy is offered only once the price is known. */
export function PurchaseButtons({ purchases, onUnlocked }: PurchaseButtonsProps): ReactElement {
    const [price, reloadPrice] = usePrice(purchases);
    const { pendingAction, requestUnlock } = useUnlock();

    async function runAction(action: UnlockAction): Promise<void> {
        if (await requestUnlock(action)) {
            onUnlocked();
        }
    }

    return (
        <>
            {price.status === 'failed' ? (
                <>
                    <Text role="alert" tone="negative" centered>
                        The store cannot be reached. Check your connection.
                    </Text>
                    <Button label="Try again" onPress={reloadPrice} />
                </>
            ) : (
                <Button
                    label={price.status === 'loaded' ? `Buy for ${price.text}` : 'Getting the price'}
                    busy={price.status === 'loading' || pendingAction === 'buy'}
                    disabled={pendingAction !== null}
                    onPress={() => runAction('buy')}
                />
            )}
            <Button
                variant="text"
                label="Restore purchase"
                busy={pendingAction === 'restore'}
                disabled={pendingAction !== null}
                onPress={() => runAction('restore')}
            />
        </>
    );
}
