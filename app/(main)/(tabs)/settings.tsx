import type { ReactElement } from 'react';
import { SettingsScreen } from '../../../components/settings/SettingsScreen';
import { WhileTabSelected } from '../../../components/shell/WhileTabSelected';

export default function SettingsRoute(): ReactElement {
    return (
        <WhileTabSelected>
            <SettingsScreen />
        </WhileTabSelected>
    );
}
