export { ReportPanel as default } from '../../components/panels/report/ReportPanel';
