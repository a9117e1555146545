export { ExamScreen as default } from '../../components/exam/ExamScreen';
