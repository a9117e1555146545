export { CardDetailsScreen as default } from '../../components/cards/CardDetailsScreen';
