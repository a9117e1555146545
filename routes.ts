/** Every file in app/ is a route. */
export const routeContext = require.context('./app');
