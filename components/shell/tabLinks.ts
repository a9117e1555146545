import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { HOME_ROUTE_NAME } from '../../constants/routes';

export interface TabLink {
    path: string;
    routeName: string;
    label: string;
    icon: LucideIcon;
}

export const TAB_LINKS: readonly TabLink[] = [
    { path: '/', routeName: HOME_ROUTE_NAME, label: 'Home', icon: House },
    { path: '/domains', routeName: 'domains', label: 'Domains', icon: Layers },
    { path: '/search', routeName: 'search', label: 'Search', icon: Search },
    { path: '/progress', routeName: 'progress', label: 'Progress', icon: ChartColumn },
    { path: '/settings', routeName: 'settings', label: 'Settings', icon: Settings },
];
