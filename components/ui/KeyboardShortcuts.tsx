export interface KeyboardShortcutsProps {
    /** By key name: `Space`, `Enter`, `ArrowLeft`, a digit, a lower-case letter, or `Mod+z` for Ctrl or Cmd. */
    handlers: Record<string, (() => void) | undefined>;
}

/** Shortcuts exist only in the browser. */
export function KeyboardShortcuts(_props: KeyboardShortcutsProps): null {
    return null;
}
