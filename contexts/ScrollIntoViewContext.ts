import { createContext } from 'react';
import type { View } from 'react-native';
import { useRequiredContext } from './requiredContext';

/** Scrolls the least distance that shows all of `view`, or its top when it is taller than the viewport. */
export type ScrollIntoView = (view: View) => void;

export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

export function useScrollIntoView(): ScrollIntoView {
    return useRequiredContext(ScrollIntoViewContext, 'ScrollIntoViewContext');
}
