import type { ReactElement } from 'react';
import type { ExamSession, ExamWrite } from '../../lib/exam/examSession';
import { Banner } from '../ui/Banner';

const MESSAGES: Record<ExamWrite, string> = {
    save: 'Your latest answers were not saved.',
    submit: 'The exam was not submitted.',
    discard: 'The attempt was not discarded.',
};

interface WriteFailureBannerProps {
    failedWrite: ExamWrite;
    session: ExamSession;
}

export function WriteFailureBanner({ failedWrite, session }: WriteFailureBannerProps): ReactElement {
    const writes = { save: session.saveAnswers, submit: session.submitAnswers, discard: session.discardAnswers };
    return (
        <Banner
            tone="negative"
            message={`${MESSAGES[failedWrite]} Free up some storage and try again.`}
            action={{ label: 'Try again', onPress: writes[failedWrite] }}
        />
    );
}
