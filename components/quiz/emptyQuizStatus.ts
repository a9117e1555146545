import ListChecks from 'lucide-react-native/icons/list-checks';
import type { StatusMessageProps } from '../ui/StatusMessage';

export const EMPTY_QUIZ_STATUS: StatusMessageProps = {
    icon: ListChecks,
    title: 'No cards to quiz',
    message: 'Suspended and locked cards are left out. Unsuspend some, or pick other cards.',
};
