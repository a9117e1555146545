import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCatalog } from '../../hooks/useContent';
import { useIsPro } from '../../hooks/useRecord';
import { findById, getObjectiveDomain } from '../../lib/content/lookups';
import { isDomainUnlocked } from '../../lib/purchase/locks';
import { Button } from '../ui/Button';
import { StatusScreen } from '../ui/StatusScreen';
import { navigateBack, openPaywall } from './navigation';
import { NotFoundScreen } from './NotFoundScreen';

interface ObjectiveGateProps {
    /** Untrusted: it comes from the address. Undefined means that the screen covers no single objective. */
    objectiveId: string | undefined;
    children: ReactNode;
}

/** Draws `children` only for an objective that exists and is unlocked. */
export function ObjectiveGate({ objectiveId, children }: ObjectiveGateProps): ReactNode {
    const catalog = useCatalog();
    const isPro = useIsPro();
    if (objectiveId === undefined) {
        return children;
    }
    if (!findById(catalog.objectives, objectiveId)) {
        return <NotFoundScreen />;
    }
    const domain = getObjectiveDomain(catalog, objectiveId);
    if (isDomainUnlocked(domain, isPro)) {
        return children;
    }
    return (
        <StatusScreen
            icon={Lock}
            title={`Domain ${domain.order} is locked`}
            message={`${domain.title} is part of the one-time unlock.`}
        >
            <Button label="See the unlock" onPress={openPaywall} />
            <Button variant="text" label="Back" onPress={navigateBack} />
        </StatusScreen>
    );
}
