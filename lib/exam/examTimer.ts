import { SECOND_MS } from '../util/time';

/** Timestamps rather than a counter, because JavaScript timers stop in the background. */
export interface ExamTimer {
    durationMs: number;
    deadline: number;
    /** The latest clock reading. An earlier reading means that the clock was set back. */
    checkedAt: number;
}

export function startTimer(durationMs: number, now: number): ExamTimer {
    return { durationMs, deadline: now + durationMs, checkedAt: now };
}

/** When the clock was set back, the deadline moves back with it, so the remaining time never grows. */
export function advanceTimer(timer: ExamTimer, now: number): ExamTimer {
    const setBackMs = Math.max(0, timer.checkedAt - now);
    return { ...timer, deadline: timer.deadline - setBackMs, checkedAt: now };
}

export function getRemainingMs({ deadline, checkedAt }: ExamTimer): number {
    return Math.max(0, deadline - checkedAt);
}

export function hasExpired(timer: ExamTimer): boolean {
    return getRemainingMs(timer) === 0;
}

/** Returns "89:05". It rounds up, so "0:00" means that the timer has expired. */
export function formatRemainingTime(remainingMs: number): string {
    const seconds = Math.ceil(remainingMs / SECOND_MS);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
