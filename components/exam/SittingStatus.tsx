import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { formatRemainingTime, getRemainingMs, type ExamTimer } from '../../lib/exam/examTimer';
import type { Observable } from '../../lib/util/observable';
import { MINUTE_MS } from '../../lib/util/time';
import { Text } from '../ui/Text';

const WARNING_MINUTES = 5;

interface SittingStatusProps {
    itemIndex: number;
    itemCount: number;
    timer: Observable<ExamTimer>;
}

/** The question number above the countdown, which warns once when the time runs low. */
export function SittingStatus({ itemIndex, itemCount, timer }: SittingStatusProps): ReactElement {
    const showToast = useToast();
    const readRemainingMs = (): number => getRemainingMs(timer.getState());
    const remainingTime = useSyncExternalStore(timer.subscribe, () => formatRemainingTime(readRemainingMs()));
    const isTimeLow = useSyncExternalStore(timer.subscribe, () => readRemainingMs() < WARNING_MINUTES * MINUTE_MS);

    useEffect(() => {
        if (isTimeLow) {
            showToast(`Less than ${WARNING_MINUTES} minutes left.`);
        }
    }, [isTimeLow, showToast]);

    return (
        <View style={styles.status}>
            <Text variant="action" aria-live="polite">{`${itemIndex + 1} of ${itemCount}`}</Text>
            <Text
                role="timer"
                variant={isTimeLow ? 'tag' : 'caption'}
                tone={isTimeLow ? 'negative' : 'neutral'}
                style={styles.countdown}
            >
                {`${remainingTime} left`}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { alignItems: 'center' },
    countdown: { fontVariant: ['tabular-nums'] },
});
