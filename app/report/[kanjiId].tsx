export { KanjiReportPanel as default } from '../../components/panels/report/KanjiReportPanel';
