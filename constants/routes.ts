/** Home's name in the tab navigator: its path below app/(main)/(tabs). */
export const HOME_ROUTE_NAME = '(home)/index';

/** The tab navigator's name in the stack of app/(main). */
export const TABS_ROUTE_NAME = '(tabs)';
