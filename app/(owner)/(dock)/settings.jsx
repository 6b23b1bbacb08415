export { default } from '../../../features/account/components/SettingsScreen.jsx';
