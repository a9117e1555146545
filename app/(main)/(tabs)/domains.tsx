import type { ReactElement } from 'react';
import { DomainsScreen } from '../../../components/domains/DomainsScreen';
import { WhileTabSelected } from '../../../components/shell/WhileTabSelected';

export default function DomainsRoute(): ReactElement {
    return (
        <WhileTabSelected>
            <DomainsScreen />
        </WhileTabSelected>
    );
}
