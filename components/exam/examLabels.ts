import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import type { TonedLabel } from '../../constants/labels';
import type { AnswerFilter, Outcome } from '../../lib/exam/answers';
import type { Completion } from '../../lib/exam/scoring';

/** A Completion during an exam, an Outcome after it. */
export type QuestionStatus = Completion | Outcome;

export const QUESTION_STATUSES: Record<QuestionStatus, TonedLabel & { icon?: LucideIcon }> = {
    answered: { label: 'Answered', tone: 'accent' },
    incomplete: { label: 'Incomplete', tone: 'caution', icon: ChartPie },
    correct: { label: 'Correct', tone: 'positive', icon: Check },
    partial: { label: 'Partly correct', tone: 'caution', icon: ChartPie },
    incorrect: { label: 'Incorrect', tone: 'negative', icon: X },
    unanswered: { label: 'Unanswered', tone: 'neutral' },
};

export const ANSWER_FILTER_LABELS: Record<AnswerFilter, { title: string; icon: LucideIcon }> = {
    missed: { title: 'Missed questions', icon: CircleX },
    flagged: { title: 'Flagged questions', icon: Flag },
    all: { title: 'All questions', icon: List },
};

export const FLAGGED_LABEL = { label: 'Flagged', tone: 'streak', icon: Flag } as const;
