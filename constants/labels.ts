import { AGAIN, EASY, GOOD, HARD, type Grade } from '../lib/scheduling/grade';
import type { CardStateName } from '../lib/scheduling/scheduler';
import type { Tone } from './theme';

export interface TonedLabel {
    label: string;
    tone: Tone;
}

export const GRADE_LABELS: Record<Grade, TonedLabel> = {
    [AGAIN]: { label: 'Again', tone: 'negative' },
    [HARD]: { label: 'Hard', tone: 'caution' },
    [GOOD]: { label: 'Good', tone: 'positive' },
    [EASY]: { label: 'Easy', tone: 'info' },
};

export const CARD_STATE_LABELS: Record<CardStateName, TonedLabel> = {
    new: { label: 'New', tone: 'info' },
    learning: { label: 'Learning', tone: 'caution' },
    review: { label: 'Review', tone: 'positive' },
    relearning: { label: 'Relearning', tone: 'negative' },
};

/** The order in which a queue's counts are shown. */
export const QUEUE_GROUPS = ['new', 'learning', 'review'] as const;
