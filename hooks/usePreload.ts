import { useEffect } from 'react';
import type { LazyResource } from '../lib/util/lazyResource';

/** Starts loading content that the next tap is likely to need. */
export function usePreload(resource: LazyResource<unknown>): void {
    useEffect(() => {
        // After a failure here, the screen that needs `resource` loads it again and reports the error.
        resource.load().catch(resource.clearFailure);
    }, [resource]);
}
