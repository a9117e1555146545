export { ReviewScreen as default } from '../../../components/exam/ReviewScreen';
