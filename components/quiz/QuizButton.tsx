import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import type { QuizLength } from '../../lib/study/quizSelection';
import { encodeScope } from '../../lib/study/scopeParams';
import type { StudyScope } from '../../lib/study/studyData';
import { Button } from '../ui/Button';
import { QuizLengthSheet } from './QuizLengthSheet';

interface QuizButtonProps {
    scope?: StudyScope;
    label?: string;
}

/** Asks for a length, then opens a quiz on `scope`. */
export function QuizButton({ scope = {}, label = 'Quiz' }: QuizButtonProps): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function openQuiz(length: QuizLength): void {
        setIsSheetOpen(false);
        router.navigate({ pathname: '/quiz', params: { ...encodeScope(scope), questions: length } });
    }

    return (
        <>
            <Button variant="outlined" icon={ListChecks} label={label} onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && <QuizLengthSheet scope={scope} onSelect={openQuiz} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
