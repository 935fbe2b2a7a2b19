export { QuizPanel as default } from '../components/panels/quiz/QuizPanel';
