import type { ReactElement } from 'react';
import { ProgressScreen } from '../../../components/progress/ProgressScreen';
import { WhileTabSelected } from '../../../components/shell/WhileTabSelected';

export default function ProgressRoute(): ReactElement {
    return (
        <WhileTabSelected>
            <ProgressScreen />
        </WhileTabSelected>
    );
}
