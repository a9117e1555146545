import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { StatusScreen } from '../ui/StatusScreen';
import { returnToTab } from './navigation';

export function NotFoundScreen(): ReactElement {
    return (
        <StatusScreen icon={Compass} title="Page not found" message="This link does not lead anywhere in Saltdeck.">
            <Button label="Go to Home" onPress={() => returnToTab('/')} />
        </StatusScreen>
    );
}
