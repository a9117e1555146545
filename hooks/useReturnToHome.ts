import { router, useNavigation } from 'expo-router';
import { HOME_ROUTE_NAME, TABS_ROUTE_NAME } from '../constants/routes';

/** For a screen of the root stack. The returned function closes every pushed screen and selects the Home tab. */
export function useReturnToHome(): () => void {
    const navigation = useNavigation();
    return () => {
        // Undefined when the screen was opened by its address, with nothing beneath it.
        const topMainRoute = navigation.getState()?.routes[0].state?.routes.at(-1);
        const areTabsOnTop = topMainRoute?.name === TABS_ROUTE_NAME;
        const tabs = topMainRoute?.state;
        const isHomeSelected = tabs?.routes[tabs.index ?? 0].name === HOME_ROUTE_NAME;
        if (router.canDismiss()) {
            router.dismissAll();
        }
        if (!areTabsOnTop) {
            router.dismissTo('/');
        } else if (!isHomeSelected) {
            router.navigate('/');
        }
    };
}
