import { createContext } from 'react';
import { useRequiredContext } from './requiredContext';

export type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
    return useRequiredContext(ToastContext, 'ToastContext');
}
