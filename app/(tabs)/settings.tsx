export { SettingsPanel as default } from '../../components/panels/settings/SettingsPanel';
