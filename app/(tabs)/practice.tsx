export { PracticePanel as default } from '../../components/panels/practice/PracticePanel';
