import type { StudyData } from '../../lib/study/studyData';

interface HomePlanPanelsProps {
    data: StudyData;
}

export function HomePlanPanels(_props: HomePlanPanelsProps): null {
    return null;
}
