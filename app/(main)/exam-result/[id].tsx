export { ResultScreen as default } from '../../../components/exam/ResultScreen';
