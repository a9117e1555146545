import type { Observable } from '../util/observable';
import { SECOND_MS, type Clock } from '../util/time';
import { getStudyTime, type StudyTime } from './studyDay';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;
const MAX_AGE_MS = 9 * SECOND_MS;

/** The current time as a value that keeps its identity for a few seconds, so that screens can memoize on it. */
export function createStudyTimeSource(clock: Clock): Observable<StudyTime> {
    let time = getStudyTime(clock);
    return {
        getState: () => {
            if (Math.abs(clock.now() - time.now) > MAX_AGE_MS) {
                time = getStudyTime(clock);
            }
            return time;
        },
        subscribe: (listener) => {
            const intervalId = setInterval(listener, REFRESH_INTERVAL_MS);
            const unsubscribeFromClock = clock.subscribe(listener);
            return () => {
                clearInterval(intervalId);
                unsubscribeFromClock();
            };
        },
    };
}
