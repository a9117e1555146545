export { DomainsScreen as default } from '../../../components/domains/DomainsScreen';
