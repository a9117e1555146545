import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';

export interface TabLink {
    path: string;
    label: string;
    icon: LucideIcon;
}

export const TAB_LINKS: readonly TabLink[] = [
    { path: '/', label: 'Home', icon: House },
    { path: '/domains', label: 'Domains', icon: Layers },
    { path: '/search', label: 'Search', icon: Search },
    { path: '/progress', label: 'Progress', icon: ChartColumn },
    { path: '/settings', label: 'Settings', icon: Settings },
];
