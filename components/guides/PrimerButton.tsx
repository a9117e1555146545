import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { usePreload } from '../../hooks/usePreload';
import { openPrimer } from '../shell/navigation';
import { Button } from '../ui/Button';

interface PrimerButtonProps {
    objectiveId: string;
    label: string;
    variant: 'outlined' | 'text';
}

export function PrimerButton({ objectiveId, label, variant }: PrimerButtonProps): ReactElement {
    usePreload(useServices().content.guides);
    return <Button variant={variant} icon={BookOpen} label={label} onPress={() => openPrimer(objectiveId)} />;
}
