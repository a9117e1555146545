// In a group of its own. The router orders an index and its layout with `localeCompare`, whose first call loads
// locale data during start-up.
export { HomeScreen as default } from '../../../../components/home/HomeScreen';
