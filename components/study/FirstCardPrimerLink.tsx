import type { ReactElement } from 'react';
import { useCatalog } from '../../hooks/useContent';
import { useProgress } from '../../hooks/useStudyData';
import { isObjectiveStarted } from '../../lib/insights/mastery';
import { PrimerButton } from '../guides/PrimerButton';

interface FirstCardPrimerLinkProps {
    objectiveId: string;
}

/** Offers the primer below an objective's first card. It leaves out the title, which can give the answer away. */
export function FirstCardPrimerLink({ objectiveId }: FirstCardPrimerLinkProps): ReactElement | null {
    if (isObjectiveStarted(useCatalog(), useProgress(), objectiveId)) {
        return null;
    }
    return <PrimerButton objectiveId={objectiveId} variant="text" label="New topic? Read the primer" />;
}
