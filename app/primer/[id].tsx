export { PrimerScreen as default } from '../../components/guides/PrimerScreen';
