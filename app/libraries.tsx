export { LibrariesPanel as default } from '../components/panels/about/LibrariesPanel';
