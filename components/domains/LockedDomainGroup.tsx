import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalog } from '../../hooks/useContent';
import { getDomainObjectives } from '../../lib/content/lookups';
import type { Domain } from '../../lib/content/types';
import { formatCount } from '../../lib/format/numbers';
import { openPaywall } from '../shell/navigation';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { LinkRow } from '../ui/LinkRow';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

interface LockedDomainGroupProps {
    domains: readonly Domain[];
}

/** The locked domains, each of which opens the paywall, and then the titles of their objectives. */
export function LockedDomainGroup({ domains }: LockedDomainGroupProps): ReactElement {
    const catalog = useCatalog();
    const rows = domains.map((domain) => {
        const objectives = getDomainObjectives(catalog, domain.id);
        return {
            domain,
            title: `${domain.order} ${domain.title}`,
            detail: `${domain.weight}% of the exam · ${formatCount(objectives.length, 'objective')}`,
            objectiveTitles: objectives.map((objective) => objective.title),
        };
    });
    return (
        <View style={layout.stack}>
            <RowGroup>
                {rows.map(({ domain, title, detail }) => (
                    <LinkRow
                        key={domain.id}
                        title={title}
                        detail={detail}
                        label={`${title}, locked. ${detail}`}
                        trailingIcon={Lock}
                        onPress={openPaywall}
                    />
                ))}
            </RowGroup>
            <Button variant="outlined" label={`Unlock all ${catalog.domains.length} domains`} onPress={openPaywall} />
            <RowGroup heading="Objectives in the unlock">
                {rows.map(({ domain, objectiveTitles }) => (
                    <Row key={domain.id} title={domain.shortTitle} detail={objectiveTitles.join(' · ')} />
                ))}
            </RowGroup>
        </View>
    );
}
