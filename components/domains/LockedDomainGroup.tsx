import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useContent';
import { getDomainObjectives } from '../../lib/content/lookups';
import type { Domain } from '../../lib/content/types';
import { openPaywall } from '../shell/navigation';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';

interface LockedDomainGroupProps {
    domains: readonly Domain[];
}

/** The locked domains with the titles of their objectives. Each opens the paywall. */
export function LockedDomainGroup({ domains }: LockedDomainGroupProps): ReactElement {
    const catalog = useCatalog();
    return (
        <>
            <RowGroup>
                {domains.map((domain) => {
                    const title = `${domain.order} ${domain.title}`;
                    const objectiveTitles = getDomainObjectives(catalog, domain.id).map((objective) => objective.title);
                    const detail = `${domain.weight}% of the exam · ${objectiveTitles.join(', ')}`;
                    return (
                        <LinkRow
                            key={domain.id}
                            title={title}
                            detail={detail}
                            label={`${title}, locked. ${detail}`}
                            trailingIcon={Lock}
                            onPress={openPaywall}
                        />
                    );
                })}
            </RowGroup>
            <Button variant="outlined" label={`Unlock all ${catalog.domains.length} domains`} onPress={openPaywall} />
        </>
    );
}
