export { ExerciseScreen as default } from '../../components/exercise/ExerciseScreen';
