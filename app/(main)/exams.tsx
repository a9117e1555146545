export { ExamListScreen as default } from '../../components/exam/ExamListScreen';
