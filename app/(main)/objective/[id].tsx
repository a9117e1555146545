export { ObjectiveScreen as default } from '../../../components/domains/ObjectiveScreen';
