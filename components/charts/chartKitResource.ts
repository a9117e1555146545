import { createLazyResource } from '../../lib/util/lazyResource';

/** The first screen has no chart, so the library loads after it. */
export const chartKitResource = createLazyResource(() => import('react-native-chart-kit/v2'));
