import type { ReactElement } from 'react';
import { selectCatchUpCardIds } from '../../lib/plan/catchUp';
import { findFinalReviewOffer } from '../../lib/plan/finalReview';
import type { StudyData } from '../../lib/study/studyData';
import { CatchUpPanel } from './CatchUpPanel';
import { FinalReviewPanel } from './FinalReviewPanel';
import { PacePanel } from './PacePanel';

interface HomePlanPanelsProps {
    data: StudyData;
}

/** On the start path: arithmetic only, with no simulation or chart. */
export function HomePlanPanels({ data }: HomePlanPanelsProps): ReactElement {
    const catchUpCardIds = selectCatchUpCardIds(data);
    const finalReviewOffer = findFinalReviewOffer(data);
    return (
        <>
            {catchUpCardIds && <CatchUpPanel cardIds={catchUpCardIds} />}
            {finalReviewOffer && <FinalReviewPanel offer={finalReviewOffer} />}
            <PacePanel data={data} />
        </>
    );
}
