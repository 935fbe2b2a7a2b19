export { LicencePanel as default } from '../components/panels/about/LicencePanel';
