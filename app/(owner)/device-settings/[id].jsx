export { default } from '../../../features/pairing/components/DeviceSettingsScreen.jsx';
