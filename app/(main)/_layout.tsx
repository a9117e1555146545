export { MainLayout as default } from '../../components/shell/MainLayout';

/** A screen opened by its address still has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
