import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface SessionBarProps {
    /** From 0 to 1. */
    progress: number;
    /** Centered in the bar. */
    status: ReactNode;
    doneLabel?: string;
    onDone(): void;
    /** Up to two icon buttons. */
    children: ReactNode;
}

/** The header of a study session, a quiz or an exam. */
export function SessionBar({ progress, status, doneLabel = 'Done', onDone, children }: SessionBarProps): ReactElement {
    return (
        <>
            <View style={styles.bar}>
                <View style={styles.side}>
                    <Button variant="text" label={doneLabel} onPress={onDone} />
                </View>
                {status}
                <View style={[styles.side, styles.actions]}>{children}</View>
            </View>
            <ProgressBar ratio={progress} label="Session progress" />
        </>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    side: { flexGrow: 1, minWidth: 1.5 * MIN_TOUCH_SIZE, flexDirection: 'row' },
    actions: { justifyContent: 'flex-end', marginRight: -SPACE.md },
});
