import type { ReactElement } from 'react';
import { getObjectiveMastery, rankWeakestObjectives } from '../../lib/insights/mastery';
import type { StudyData } from '../../lib/study/studyData';
import { ObjectiveRow } from '../domains/ObjectiveRow';
import { RowGroup } from '../ui/RowGroup';

const ROW_COUNT = 3;

interface NeedsWorkGroupProps {
    data: StudyData;
}

/** The weakest objectives; before any review, the first ones. */
export function NeedsWorkGroup({ data }: NeedsWorkGroupProps): ReactElement {
    const rows = rankWeakestObjectives(data)
        .slice(0, ROW_COUNT)
        .map((objective) => getObjectiveMastery(data, objective));
    const hasStarted = rows.some((row) => row.mastery !== null);
    return (
        <RowGroup
            heading={hasStarted ? 'Needs work' : 'Up first'}
            footnote={hasStarted ? 'Ranked by expected mastery a week from now' : undefined}
        >
            {rows.map((row) => (
                <ObjectiveRow key={row.objective.id} {...row} />
            ))}
        </RowGroup>
    );
}
