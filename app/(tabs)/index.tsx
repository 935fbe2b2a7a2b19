export { ListPanel as default } from '../../components/panels/list/ListPanel';
