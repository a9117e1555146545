import { createLazyResource } from '../../lib/util/lazyResource';

/** The gesture and animation libraries are a third of the app's code, so they load after the first screen. */
export const swipeableCardResource = createLazyResource(() => import('./SwipeableCard'));
