import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { clearContentFailures } from '../../lib/content/contentSource';
import { swipeableCardResource } from '../study/swipeableCardResource';
import { Button } from '../ui/Button';
import { StatusScreen } from '../ui/StatusScreen';
import { Text } from '../ui/Text';

/** Replaces a screen that has thrown. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
    const { content } = useServices();

    function handleRetry(): void {
        clearContentFailures(content);
        swipeableCardResource.clearFailure();
        void retry();
    }

    return (
        <StatusScreen
            icon={TriangleAlert}
            tone="negative"
            title="Something went wrong"
            message="Every card you graded is saved."
        >
            <Button label="Try again" onPress={handleRetry} />
            <Text variant="caption" tone="neutral" centered selectable>
                {error.message}
            </Text>
        </StatusScreen>
    );
}
