import { startTransition, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { createTimeSlicer, type YieldIfNeeded } from '../lib/util/timeSlicer';

export type SlicedTask<Result> = (
    yieldIfNeeded: YieldIfNeeded,
    reportProgress: (ratio: number) => void,
) => Promise<Result>;

export interface TaskStatus<Result> {
    /** Undefined until the task has finished. */
    result?: Result;
    /** From 0 to 1. */
    progressRatio: number;
}

interface TaskState<Result> extends TaskStatus<Result> {
    task: SlicedTask<Result>;
    error?: unknown;
}

/**
 * Runs a long computation in slices between frames. `task` must be memoized: a new one aborts the old one and
 * discards its result. A failure reaches the error screen.
 */
export function useSlicedTask<Result>(task: SlicedTask<Result>): TaskStatus<Result> {
    const { clock } = useServices();
    const [state, setState] = useState<TaskState<Result>>();
    useEffect(() => {
        const controller = new AbortController();
        function publishState(changes: Partial<TaskState<Result>>): void {
            if (!controller.signal.aborted) {
                startTransition(() => setState({ task, progressRatio: 1, ...changes }));
            }
        }
        task(createTimeSlicer(clock, controller.signal), (progressRatio) => publishState({ progressRatio })).then(
            (result) => publishState({ result }),
            (error: unknown) => publishState({ error }),
        );
        return () => controller.abort();
    }, [clock, task]);

    if (state?.task !== task) {
        return { progressRatio: 0 };
    }
    if (state.error !== undefined) {
        throw state.error;
    }
    return state;
}
