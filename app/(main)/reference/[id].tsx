export { ReferenceScreen as default } from '../../../components/guides/ReferenceScreen';
