import { useEffect, useEffectEvent } from 'react';
import { SECOND_MS } from '../lib/util/time';

const LAUNCH_DELAY_MS = SECOND_MS;

/** Runs `task` once, late enough that it does not compete with the first screen. */
export function useAfterLaunch(task: () => void): void {
    const runTask = useEffectEvent(task);
    useEffect(() => {
        const timeoutId = setTimeout(() => runTask(), LAUNCH_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);
}
