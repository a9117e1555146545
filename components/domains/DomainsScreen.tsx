import type { ReactElement } from 'react';
import { useStudyData } from '../../hooks/useStudyData';
import { countDueCardsById } from '../../lib/insights/dueCounts';
import { isDomainUnlocked } from '../../lib/purchase/locks';
import { ReferenceButton } from '../guides/ReferenceButton';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { PageTitle } from '../ui/PageTitle';
import { Screen } from '../ui/Screen';
import { DomainGroup } from './DomainGroup';
import { LockedDomainGroup } from './LockedDomainGroup';

/** As many as fill the screen. */
const INITIAL_DOMAIN_COUNT = 2;

export function DomainsScreen(): ReactElement {
    const data = useStudyData();
    const dueCounts = countDueCardsById(data);
    const lockedDomains = data.catalog.domains.filter((domain) => !isDomainUnlocked(domain, data.isPro));
    const unlockedGroups = data.catalog.domains
        .filter((domain) => isDomainUnlocked(domain, data.isPro))
        .map((domain) => <DomainGroup key={domain.id} domain={domain} data={data} dueCounts={dueCounts} />);
    return (
        <Screen>
            <PageTitle title="Domains" trailing={<ReferenceButton />} />
            {unlockedGroups.slice(0, INITIAL_DOMAIN_COUNT)}
            <AfterFirstPaint>{unlockedGroups.slice(INITIAL_DOMAIN_COUNT)}</AfterFirstPaint>
            {lockedDomains.length > 0 && <LockedDomainGroup domains={lockedDomains} />}
        </Screen>
    );
}
