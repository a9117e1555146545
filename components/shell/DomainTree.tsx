import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStudyData } from '../../hooks/useStudyData';
import { getDomainObjectives } from '../../lib/content/lookups';
import { countDueCardsById } from '../../lib/insights/dueCounts';
import { isDomainUnlocked } from '../../lib/purchase/locks';
import { DomainTreeRow } from './DomainTreeRow';
import { openObjective, openPaywall } from './navigation';

interface DomainTreeProps {
    pathname: string;
}

export function DomainTree({ pathname }: DomainTreeProps): ReactElement {
    const data = useStudyData();
    const dueCounts = useMemo(() => countDueCardsById(data), [data]);
    const [expandedId, setExpandedId] = useState<string | null>(data.catalog.domains[0].id);
    return (
        <View>
            {data.catalog.domains.map((domain) => {
                const label = `${domain.order} ${domain.shortTitle}`;
                if (!isDomainUnlocked(domain, data.isPro)) {
                    return (
                        <DomainTreeRow
                            key={domain.id}
                            label={label}
                            aria-label={`${label}, locked`}
                            icon={Lock}
                            onPress={openPaywall}
                        />
                    );
                }
                const isExpanded = domain.id === expandedId;
                const objectives = isExpanded ? getDomainObjectives(data.catalog, domain.id) : [];
                return (
                    <Fragment key={domain.id}>
                        <DomainTreeRow
                            label={label}
                            icon={isExpanded ? ChevronDown : ChevronRight}
                            dueCount={dueCounts.get(domain.id)}
                            aria-expanded={isExpanded}
                            onPress={() => setExpandedId(isExpanded ? null : domain.id)}
                        />
                        {objectives.map((objective) => (
                            <DomainTreeRow
                                key={objective.id}
                                label={`${objective.id} ${objective.title}`}
                                dueCount={dueCounts.get(objective.id)}
                                isCurrent={pathname === `/objective/${objective.id}`}
                                onPress={() => openObjective(objective.id)}
                            />
                        ))}
                    </Fragment>
                );
            })}
        </View>
    );
}
