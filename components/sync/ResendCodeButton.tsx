import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useSyncAction } from '../../hooks/useSyncAction';
import { useSyncClient } from '../../hooks/useSyncClient';
import { formatCount } from '../../lib/format/numbers';
import { SECOND_MS } from '../../lib/util/time';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { FailureBanner } from './FailureBanner';

/** A new code replaces the last one, so the first email gets time to arrive. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

interface ResendCodeButtonProps {
    email: string;
}

export function ResendCodeButton({ email }: ResendCodeButtonProps): ReactElement {
    const { clock } = useServices();
    const client = useSyncClient();
    const showToast = useToast();
    const { isBusy, failure, runAction } = useSyncAction();
    const [sentAt, setSentAt] = useState(clock.now);
    const [elapsedMs, setElapsedMs] = useState(0);
    const remainingSeconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / SECOND_MS);
    const isWaiting = remainingSeconds > 0;

    useEffect(() => {
        if (!isWaiting) {
            return;
        }
        // Read from the clock, because the timer stops while the user is in the mail app.
        const intervalId = setInterval(() => setElapsedMs(Math.abs(clock.now() - sentAt)), SECOND_MS);
        return () => clearInterval(intervalId);
    }, [clock, isWaiting, sentAt]);

    async function resendCode(): Promise<void> {
        await client.requestCode(email);
        setSentAt(clock.now());
        setElapsedMs(0);
        showToast('A new code is on its way.');
    }

    if (isWaiting) {
        return (
            <Text tone="neutral" centered style={styles.countdown}>
                {`You can ask for a new code in ${formatCount(remainingSeconds, 'second')}.`}
            </Text>
        );
    }
    return (
        <>
            <FailureBanner failure={failure} />
            <Button variant="text" label="Send a new code" busy={isBusy} onPress={() => runAction(resendCode)} />
        </>
    );
}

const styles = StyleSheet.create({
    countdown: { paddingVertical: SPACE.md, fontVariant: ['tabular-nums'] },
});
