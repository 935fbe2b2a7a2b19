export { AboutPanel as default } from '../components/panels/about/AboutPanel';
