import type { ReactElement } from 'react';
import { SyncSection } from '../sync/SyncSection';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';

export function SettingsScreen(): ReactElement {
    return (
        <Screen>
            <PageTitle title="Settings" />
            <SyncSection />
        </Screen>
    );
}
