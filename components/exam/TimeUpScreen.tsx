import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { navigateBack } from '../shell/navigation';
import { Button } from '../ui/Button';
import { StatusScreen } from '../ui/StatusScreen';

interface TimeUpScreenProps {
    hasFailed: boolean;
    onRetry(): void;
}

/** Covers the questions from the deadline until the result is saved. */
export function TimeUpScreen({ hasFailed, onRetry }: TimeUpScreenProps): ReactElement {
    if (!hasFailed) {
        return <StatusScreen icon={Timer} title="Time is up" message="Your answers are being scored." />;
    }
    return (
        <StatusScreen
            icon={Timer}
            tone="negative"
            title="Time is up"
            message="Your result was not saved yet. Free up some storage and try again."
        >
            <Button label="Try again" onPress={onRetry} />
            <Button variant="text" label="Back" onPress={navigateBack} />
        </StatusScreen>
    );
}
