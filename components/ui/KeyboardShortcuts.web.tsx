import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { KeyboardShortcutsProps } from './KeyboardShortcuts';

const CONTROL_SELECTOR = 'button, [role="radio"], [role="checkbox"], [role="switch"]';
const ACTIVATION_KEYS = ['Space', 'Enter'];

/** Runs `handlers` while the screen is focused and no sheet is open. */
export function KeyboardShortcuts({ handlers }: KeyboardShortcutsProps): null {
    const navigation = useNavigation();

    const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
        const keyName = getKeyName(event);
        const handler = handlers[keyName];
        if (handler && navigation.isFocused() && !isHandledByFocusedElement(keyName)) {
            event.preventDefault();
            if (!event.repeat) {
                handler();
            }
        }
    });

    useEffect(() => {
        const listeners = new AbortController();
        document.addEventListener('keydown', (event) => handleKeyDown(event), { signal: listeners.signal });
        document.addEventListener('mousedown', preventControlFocus, { signal: listeners.signal });
        return () => listeners.abort();
    }, []);

    return null;
}

function getKeyName(event: KeyboardEvent): string {
    const key = event.key === ' ' ? 'Space' : event.key;
    return `${event.altKey ? 'Alt+' : ''}${event.ctrlKey || event.metaKey ? 'Mod+' : ''}${key}`;
}

function isHandledByFocusedElement(keyName: string): boolean {
    const focused = document.activeElement;
    return Boolean(
        document.querySelector('[aria-modal="true"]') ||
        focused?.matches('input, textarea') ||
        (ACTIVATION_KEYS.includes(keyName) && focused?.matches(CONTROL_SELECTOR)),
    );
}

/** A clicked button would take the focus, and Space would then press it again. */
function preventControlFocus(event: MouseEvent): void {
    if (event.target instanceof Element && event.target.closest(CONTROL_SELECTOR)) {
        event.preventDefault();
        document.activeElement?.closest<HTMLElement>(CONTROL_SELECTOR)?.blur();
    }
}
