import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../../constants/theme';
import type { Grade } from '../../lib/scheduling/grade';

export interface CardSurfaceProps {
    /** A new value starts the card at its top. That costs less than remounting the gestures for each card. */
    resetKey: string;
    isRevealed: boolean;
    onReveal(): void;
    onGrade(grade: Grade): void;
    /** Scrolls with the card, but lies outside its gestures. */
    footer: ReactNode;
    children: ReactNode;
}

export const cardSurfaceStyles = StyleSheet.create({
    card: { flex: 1, borderWidth: 1, borderRadius: CORNER.panel, overflow: 'hidden' },
    content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
});
