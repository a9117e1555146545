export { QuizScreen as default } from '../components/quiz/QuizScreen';
