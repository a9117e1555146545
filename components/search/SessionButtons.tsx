import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { formatCount } from '../../lib/format/numbers';
import { MAX_SELECTED_CARDS } from '../../lib/study/scopeParams';
import { QuizButton } from '../quiz/QuizButton';
import { openStudySession } from '../shell/navigation';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface SessionButtonsProps {
    cardIds: readonly string[];
}

/** Starts Study or Quiz on `cardIds`. The labels say so when a session cannot hold them all. */
export function SessionButtons({ cardIds }: SessionButtonsProps): ReactElement {
    const scope = { cardIds: cardIds.slice(0, MAX_SELECTED_CARDS) };
    const selection =
        cardIds.length > MAX_SELECTED_CARDS ? `first ${MAX_SELECTED_CARDS}` : formatCount(cardIds.length, 'card');

    function startStudy(): void {
        Keyboard.dismiss();
        openStudySession(scope);
    }

    return (
        <ButtonRow>
            <Button label={`Study ${selection}`} onPress={startStudy} />
            <QuizButton label={`Quiz ${selection}`} scope={scope} />
        </ButtonRow>
    );
}
