export { LinkRedirect as default } from '../components/panels/shell/LinkRedirect';
