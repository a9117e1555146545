import { useEffect, useState } from 'react';
import type { PurchaseService } from '../lib/purchase/purchaseService';

export type PriceState = { status: 'loading' | 'failed' } | { status: 'loaded'; text: string };

/** The store's localized price, and a function that asks again after a failure. */
export function usePrice(purchases: PurchaseService): [PriceState, () => void] {
    const [price, setPrice] = useState<PriceState>({ status: 'loading' });
    const isLoading = price.status === 'loading';
    useEffect(() => {
        if (isLoading) {
            purchases.getPrice().then(
                (text) => setPrice({ status: 'loaded', text }),
                () => setPrice({ status: 'failed' }),
            );
        }
    }, [isLoading, purchases]);
    return [price, () => setPrice({ status: 'loading' })];
}
