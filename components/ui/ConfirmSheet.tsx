import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
    confirmDisabled?: boolean;
    busy?: boolean;
    onConfirm(): void;
    onCancel(): void;
    /** Drawn between the message and the buttons. */
    children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive = false,
    confirmDisabled,
    busy,
    onConfirm,
    onCancel,
    children,
}: ConfirmSheetProps): ReactElement {
    return (
        <Sheet title={title} onClose={onCancel}>
            <Text variant="reading">{message}</Text>
            {children}
            <Button
                label={confirmLabel}
                tone={destructive ? 'negative' : 'accent'}
                disabled={confirmDisabled}
                busy={busy}
                onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </Sheet>
    );
}
