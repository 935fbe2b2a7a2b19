export { TabsLayout as default } from '../../components/panels/shell/TabsLayout';
