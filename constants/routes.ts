/** Home's name in the tab navigator: its path below app/(main)/(tabs). */
export const HOME_ROUTE_NAME = '(home)/index';
