import { useEffect } from 'react';
import type { LazyResource } from '../lib/util/lazyResource';
import { useHasPainted } from './useHasPainted';

/** Starts loading content that the next tap is likely to need. */
export function usePreload(resource: LazyResource<unknown> | null): void {
    const hasPainted = useHasPainted();
    useEffect(() => {
        if (hasPainted) {
            // After a failure here, the screen that needs `resource` loads it again and reports the error.
            resource?.load().catch(resource.clearFailure);
        }
    }, [hasPainted, resource]);
}
