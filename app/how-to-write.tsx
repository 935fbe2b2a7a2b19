export { HowToWritePanel as default } from '../components/panels/howToWrite/HowToWritePanel';
