/** In a module of its own, so that Node can import it without React Native. */
export const DEV_STATE_KEY = 'saltdeck-dev-state';
