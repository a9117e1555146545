import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useIncrementalList } from '../../hooks/useIncrementalList';
import { usePreload } from '../../hooks/usePreload';
import { useStudyData } from '../../hooks/useStudyData';
import { countDueCardsById } from '../../lib/insights/dueCounts';
import { isDomainUnlocked } from '../../lib/purchase/locks';
import { ReferenceButton } from '../guides/ReferenceButton';
import { PageTitle } from '../ui/PageTitle';
import { PanelList } from '../ui/PanelList';
import { Screen } from '../ui/Screen';
import { layout } from '../ui/layout';
import { DomainGroup } from './DomainGroup';
import { LockedDomainGroup } from './LockedDomainGroup';

/** The groups that fill a phone's viewport. */
const INITIAL_GROUP_COUNT = 2;

export function DomainsScreen(): ReactElement {
    const data = useStudyData();
    // Objective Detail lists exercises above its cards, which would move if they arrived late.
    usePreload(useServices().content.exercises);
    const dueCounts = countDueCardsById(data);
    const lockedDomains = data.catalog.domains.filter((domain) => !isDomainUnlocked(domain, data.isPro));
    const groups = data.catalog.domains
        .filter((domain) => isDomainUnlocked(domain, data.isPro))
        .map((domain) => <DomainGroup key={domain.id} domain={domain} data={data} dueCounts={dueCounts} />);
    if (lockedDomains.length > 0) {
        groups.push(<LockedDomainGroup key="locked" domains={lockedDomains} />);
    }
    const listedGroups = useIncrementalList(groups, 1);
    return (
        <Screen scrolls={false}>
            <PageTitle title="Domains" trailing={<ReferenceButton />} />
            <PanelList
                data={listedGroups}
                renderItem={({ item }) => item}
                initialNumToRender={INITIAL_GROUP_COUNT}
                contentContainerStyle={layout.stack}
            />
        </Screen>
    );
}
