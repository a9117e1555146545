import { useEffect, useState } from 'react';
import type { LazyResource } from '../lib/util/lazyResource';
import { useHasPainted } from './useHasPainted';

export interface ResourceStatus<Value> {
    /** Undefined until loaded. */
    value: Value | undefined;
    hasFailed: boolean;
    retryLoad(): void;
}

/** Loads `resource` without suspending or throwing, for a section that must not hold up its screen. */
export function useResourceStatus<Value>(resource: LazyResource<Value>): ResourceStatus<Value> {
    const [value, setValue] = useState(resource.getValue);
    const [hasFailed, setHasFailed] = useState(false);
    const hasPainted = useHasPainted();

    useEffect(() => {
        if (hasPainted && !hasFailed) {
            resource.load().then(setValue, () => {
                resource.clearFailure();
                setHasFailed(true);
            });
        }
    }, [resource, hasPainted, hasFailed]);

    return { value, hasFailed, retryLoad: () => setHasFailed(false) };
}
