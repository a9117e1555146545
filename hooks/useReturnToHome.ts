import { router, useNavigation } from 'expo-router';

/** For a screen of the root stack. The returned function closes every pushed screen and selects the Home tab. */
export function useReturnToHome(): () => void {
    const navigation = useNavigation();
    return () => {
        const bottomRoute = navigation.getState()?.routes[0];
        const areTabsOnTop = bottomRoute?.name === '(main)' && !bottomRoute.state?.index;
        if (router.canDismiss()) {
            router.dismissAll();
        }
        if (areTabsOnTop) {
            router.navigate('/');
        } else {
            router.dismissTo('/');
        }
    };
}
