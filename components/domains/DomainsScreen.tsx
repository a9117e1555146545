import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePreload } from '../../hooks/usePreload';
import { useStudyData } from '../../hooks/useStudyData';
import { countDueCardsById } from '../../lib/insights/dueCounts';
import { isDomainUnlocked } from '../../lib/purchase/locks';
import { ReferenceButton } from '../guides/ReferenceButton';
import { Deferred } from '../ui/Deferred';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';
import { DomainGroup } from './DomainGroup';
import { LockedDomainGroup } from './LockedDomainGroup';

export function DomainsScreen(): ReactElement {
    const data = useStudyData();
    // Objective Detail lists exercises above its cards, which would move if they arrived late.
    usePreload(useServices().content.exercises);
    const dueCounts = countDueCardsById(data);
    const lockedDomains = data.catalog.domains.filter((domain) => !isDomainUnlocked(domain, data.isPro));
    const [firstGroup, ...otherGroups] = data.catalog.domains
        .filter((domain) => isDomainUnlocked(domain, data.isPro))
        .map((domain) => <DomainGroup key={domain.id} domain={domain} data={data} dueCounts={dueCounts} />);
    return (
        <Screen>
            <PageTitle title="Domains" trailing={<ReferenceButton />} />
            {firstGroup}
            <Deferred>
                {otherGroups}
                {lockedDomains.length > 0 && <LockedDomainGroup domains={lockedDomains} />}
            </Deferred>
        </Screen>
    );
}
